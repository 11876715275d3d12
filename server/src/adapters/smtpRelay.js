import {createTransport} from 'nodemailer';

/** Other errors, such as EAUTH, are faults of the relay or its settings and not of the message. */
const MESSAGE_ERROR_CODES = ['EENVELOPE', 'EMESSAGE'];

function toResult(address, error) {
  if (!error) {
    return {address, status: 'accepted'};
  }
  const isTemporary =
    !MESSAGE_ERROR_CODES.includes(error.code) || error.responseCode < 500;
  return {
    address,
    status: isTemporary ? 'delayed' : 'failed',
    diagnostic: error.response ?? error.message,
  };
}

function findRecipientError({rejectedErrors = []}, address) {
  return rejectedErrors.find(error => error.recipient === address);
}

export function createSmtpRelay({relayUrl, mailHostname}) {
  const url = new URL(relayUrl);
  url.searchParams.set('name', mailHostname);
  const transport = createTransport(url.href);

  return {
    /**
     * Resolves to `{address, status, diagnostic}` for each recipient, where `status` is `accepted`,
     * `delayed` or `failed`. An unreachable relay delays every recipient.
     */
    async sendMessage({sender, recipients, raw}) {
      try {
        const info = await transport.sendMail({
          envelope: {from: sender, to: recipients},
          raw,
        });
        return recipients.map(address =>
          toResult(address, findRecipientError(info, address)),
        );
      } catch (error) {
        return recipients.map(address =>
          toResult(address, findRecipientError(error, address) ?? error),
        );
      }
    },
  };
}
