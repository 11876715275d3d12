import {createUniqueName} from '../support/testServer.js';

async function createRequest(server, owner) {
  const {mailboxId} = await server.createTeammate(owner, {
    localPart: createUniqueName('teammate'),
  });
  return {id: mailboxId, body: {role: 'admin'}};
}

export const routes = {
  'GET /mailboxes': {isAdminOnly: true},
  'POST /mailboxes': {isAdminOnly: true},
  'PATCH /mailboxes/:id': {isAdminOnly: true, createRequest},
  'DELETE /mailboxes/:id': {isAdminOnly: true, createRequest},
  'POST /mailboxes/:id/reset-password': {isAdminOnly: true, createRequest},
};
