import assert from 'node:assert/strict';
import {test} from 'node:test';
import {waitForBlockedQuery} from '../../../test/support/locks.js';
import {startTestServer} from '../../../test/support/testServer.js';
import {runInTransaction} from '../../db/runInTransaction.js';
import {runWithMailboxLock, storeBlob} from '../storage/index.js';

const server = await startTestServer();

test('a removal succeeds while a delivery has written its rows and awaits the mailbox lock', async () => {
  const owner = await server.createOwner();
  const {mailboxId} = await server.createTeammate(owner);
  let removal;

  const delivery = runInTransaction(server.context, async transaction => {
    await storeBlob(transaction.db, mailboxId, Buffer.from('Hello'));
    removal = owner.client.delete(
      `/mailboxes/${mailboxId}?transferToMailboxId=${owner.mailboxId}`,
    );
    await waitForBlockedQuery(server);
    await runWithMailboxLock(transaction, mailboxId, () => {});
  });
  await Promise.allSettled([delivery]);

  assert.equal((await removal).status, 204);
});
