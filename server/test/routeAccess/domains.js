import {createUniqueName} from '../support/testServer.js';

async function createRequest(server, {client}) {
  const body = {name: `${createUniqueName('domain')}.example`};
  const response = await client.post('/domains', body);
  return {id: response.body.id, body};
}

export const routes = {
  'GET /domains/check': {},
  'GET /domains': {isAdminOnly: true},
  'POST /domains': {isAdminOnly: true},
  'POST /domains/reserve': {isAdminOnly: true},
  'GET /domains/:id': {isAdminOnly: true, createRequest},
  'PATCH /domains/:id': {isAdminOnly: true, createRequest},
  'DELETE /domains/:id': {isAdminOnly: true, createRequest},
  'POST /domains/:id/verify': {isAdminOnly: true, createRequest},
  'POST /domains/:id/move-mailboxes': {isAdminOnly: true, createRequest},
};
