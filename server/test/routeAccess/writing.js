import {createUniqueName} from '../support/testServer.js';

/** An entry whose request names a record that was created by posting `createBody()` to `path`. */
function createRecordEntry(path, createBody) {
  return {
    async createRequest(server, {client}) {
      const body = createBody();
      return {id: (await client.post(path, body)).body.id, body};
    },
  };
}

const templateEntry = createRecordEntry('/templates', () => ({name: 'Quote'}));
const signatureEntry = createRecordEntry('/signatures', () => ({name: 'Maya'}));
const aliasEntry = createRecordEntry('/aliases', () => ({
  localPart: createUniqueName('alias'),
  enabled: false,
}));

export const routes = {
  'GET /templates': {},
  'POST /templates': {},
  'PUT /templates/:id': templateEntry,
  'DELETE /templates/:id': templateEntry,
  'GET /signatures': {},
  'POST /signatures': {},
  'POST /signatures/photos': {},
  'PUT /signatures/:id': signatureEntry,
  'DELETE /signatures/:id': signatureEntry,
  'GET /aliases': {},
  'POST /aliases': {},
  'PATCH /aliases/:id': aliasEntry,
  'DELETE /aliases/:id': aliasEntry,
};
