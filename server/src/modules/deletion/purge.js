import {runInTransaction} from '../../db/runInTransaction.js';
import {emitAccountChange, lockAccount} from '../accounts/index.js';
import {listAccountMailboxes} from '../mailboxes/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {deleteRequestedAccount, deleteRequestedUser} from './queries.js';

/** Without these locks, a cascading delete can deadlock with a job that is changing mail. */
async function lockAccountMailboxes(transaction, accountId) {
  await lockAccount(transaction.db, accountId);
  const mailboxes = await listAccountMailboxes(transaction.db, accountId);
  for (const mailboxId of mailboxes.map(mailbox => mailbox.id).sort()) {
    await runWithMailboxLock(transaction, mailboxId, () => {});
  }
}

export async function purgeAccount(context, {accountId, requestedAt}) {
  await runInTransaction(context, async transaction => {
    await lockAccountMailboxes(transaction, accountId);
    await deleteRequestedAccount(transaction.db, accountId, requestedAt);
  });
}

export async function purgeUser(context, {accountId, userId, requestedAt}) {
  await runInTransaction(context, async transaction => {
    await lockAccountMailboxes(transaction, accountId);
    await deleteRequestedUser(transaction.db, userId, requestedAt);
    emitAccountChange(transaction, accountId);
  });
}
