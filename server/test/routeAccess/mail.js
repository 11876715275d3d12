import {
  queueMessage,
  receiveMessage,
  saveDraft,
  uploadAttachment,
} from '../support/mail.js';
import {createExternalAddress} from '../support/testServer.js';

/** An entry whose request `buildRequest` derives from a received message. */
function createMessageEntry(buildRequest) {
  return {
    createRequest: async (server, owner) =>
      buildRequest(await receiveMessage(server, owner)),
  };
}

function createThreadsEntry(fields) {
  return createMessageEntry(({threadId}) => ({
    body: {threadIds: [threadId], folder: 'inbox', ...fields},
  }));
}

function createDraftEntry(body) {
  return {
    createRequest: async (server, owner) => ({
      id: (await saveDraft(owner, {subject: 'Draft'})).id,
      body,
    }),
  };
}

function createSenderRuleEntry(path) {
  return {
    createRequest: async (server, {client}) => ({
      id: (await client.post(path, {address: createExternalAddress()})).body.id,
    }),
  };
}

export const routes = {
  'GET /contacts': {},
  'GET /folders': {},
  'DELETE /folders/trash/messages': {},
  'GET /messages': {},
  'GET /messages/:id': createMessageEntry(({id}) => ({id})),
  'GET /threads/:id': createMessageEntry(({threadId}) => ({id: threadId})),
  'PATCH /threads': createThreadsEntry({isRead: true}),
  'POST /threads/move': createThreadsEntry({targetFolder: 'archive'}),
  'POST /threads/delete': createThreadsEntry(),
  'POST /threads/not-spam': createThreadsEntry(),
  'POST /threads/undo-move': createMessageEntry(({id}) => ({
    body: {moved: [{id, folder: 'archive'}]},
  })),

  'POST /attachments': {},
  'GET /attachments/:id': {
    createRequest: (server, owner) => uploadAttachment(owner),
  },
  'PUT /drafts/:id': createDraftEntry({subject: 'Edited'}),
  'DELETE /drafts/:id': createDraftEntry(),
  'GET /messages/:id/draft': createDraftEntry(),
  'POST /messages/send': createMessageEntry(({id}) => ({
    body: {to: [createExternalAddress()], forwardMessageId: id},
  })),
  'POST /messages/:id/undo': {
    createRequest: (server, owner) => queueMessage(owner),
  },

  'GET /spam-settings': {},
  'PUT /spam-settings': {},
  'GET /blocked-senders': {},
  'POST /blocked-senders': {},
  'DELETE /blocked-senders/:id': createSenderRuleEntry('/blocked-senders'),
  'GET /allowed-senders': {},
  'POST /allowed-senders': {},
  'DELETE /allowed-senders/:id': createSenderRuleEntry('/allowed-senders'),
};
