import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  listConversations,
  readMessage,
  sendMessage,
} from '../../../test/support/mail.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {SUMMARY_FIELDS} from './summary.js';

const server = await startTestServer();

function pickSummary(record) {
  return [...SUMMARY_FIELDS, 'followUp'].map(field => [field, record[field]]);
}

test('a list item has the same summary as its message', async () => {
  const owner = await server.createOwner();
  const {id} = await sendMessage(server, owner, {
    subject: 'A "quote" \\ for Zoë 🙂',
    followUpDays: 1,
  });

  const [item] = await listConversations(owner, {folder: 'sent'});

  assert.deepEqual(
    pickSummary(item),
    pickSummary(await readMessage(owner, id)),
  );
});
