import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getFutureTime} from '../../../test/support/calendar.js';
import {queueMessage, saveDraft} from '../../../test/support/mail.js';
import {downloadExport, importMbox} from '../../../test/support/portability.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function importOwnExport(owner) {
  const files = await downloadExport(owner);
  const {importedCount, duplicateCount} = await importMbox(
    server,
    owner,
    files['mail.mbox'],
  );
  return {importedCount, duplicateCount};
}

test('an export imported into its own mailbox does not double a draft', async () => {
  const owner = await server.createOwner();
  await saveDraft(owner, {subject: 'Unfinished'});

  const counts = await importOwnExport(owner);

  assert.deepEqual(counts, {importedCount: 0, duplicateCount: 1});
});

test('an export imported into its own mailbox does not double scheduled mail', async () => {
  const owner = await server.createOwner();
  await queueMessage(owner, {sendAt: getFutureTime(server, 2)});

  const counts = await importOwnExport(owner);

  assert.deepEqual(counts, {importedCount: 0, duplicateCount: 1});
});
