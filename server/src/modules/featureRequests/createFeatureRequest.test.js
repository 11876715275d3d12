import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer({
  settings: {RATE_FEATURE_REQUESTS_PER_USER: '1'},
});

test('POST /feature-requests mails the text to the operator', async () => {
  const {client} = await server.createOwner();

  await client.post('/feature-requests', {text: 'Shared inboxes'});

  const [message] = await server.externalMail.listMessages(
    server.context.config.operatorEmail,
  );
  assert.match(message.text, /Shared inboxes/);
});

test('POST /feature-requests is rate limited', async () => {
  const {client} = await server.createOwner();
  await client.post('/feature-requests', {text: 'First'});

  const response = await client.post('/feature-requests', {text: 'Second'});

  assert.equal(response.status, 429);
});
