import {queueMessage, sendMessage} from '../support/mail.js';

export const routes = {
  'PATCH /follow-ups/:id': {
    createRequest: async (server, owner) => ({
      id: (await queueMessage(owner, {followUpDays: 1})).followUp.id,
      body: {status: 'cancelled'},
    }),
  },
  'GET /notifications': {},
  'GET /notifications/unread-count': {},
  'POST /notifications/read-all': {},
  'POST /notifications/:id/open': {
    async createRequest(server, owner) {
      const {external} = await sendMessage(server, owner, {trackReceipt: true});
      await server.externalMail.loadPixel(external);
      return (await owner.client.get('/notifications')).body.items[0];
    },
  },
};
