import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sql} from 'kysely';
import {startTestServer, waitUntil} from '../../../test/support/testServer.js';
import {runInTransaction} from '../../db/runInTransaction.js';
import {runWithMailboxLock, storeBlob} from '../storage/index.js';

const server = await startTestServer();

async function isAnyQueryBlocked() {
  const {rows} =
    await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
      server.context.db,
    );
  return rows.length > 0;
}

test('a removal succeeds while a delivery has written its rows and awaits the mailbox lock', async () => {
  const owner = await server.createOwner();
  const {mailboxId} = await server.createTeammate(owner);
  let removal;

  const delivery = runInTransaction(server.context, async transaction => {
    await storeBlob(transaction.db, mailboxId, Buffer.from('Hello'));
    removal = owner.client.delete(
      `/mailboxes/${mailboxId}?transferToMailboxId=${owner.mailboxId}`,
    );
    await waitUntil(isAnyQueryBlocked);
    await runWithMailboxLock(transaction, mailboxId, () => {});
  });
  await Promise.allSettled([delivery]);

  assert.equal((await removal).status, 204);
});
