import {
  createMbox,
  createRawMessage,
  importMbox,
} from '../support/portability.js';

export const routes = {
  'POST /imports/mbox': {},
  'POST /imports/imap': {},
  'POST /imports/mail/:id/cancel': {
    createRequest: (server, owner) =>
      importMbox(
        server,
        owner,
        createMbox(createRawMessage()),
        'confidential.mbox',
      ),
  },
  'GET /imports/mail': {},
  'GET /me/export': {},
};
