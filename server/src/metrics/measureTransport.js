/** Returns `mailTransport` with each recipient's result counted. */
export function measureTransport(mailTransport, {outboundRecipients}) {
  return {
    async sendMessage(message) {
      const results = await mailTransport.sendMessage(message);
      results.forEach(({status}) => outboundRecipients.inc({status}));
      return results;
    },
  };
}
