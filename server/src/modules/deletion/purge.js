import {runInTransaction} from '../../db/runInTransaction.js';
import {emitAccountChange, lockAccount} from '../accounts/index.js';
import {runWithGuestNotices} from '../bookings/index.js';
import {listAccountMailboxes} from '../mailboxes/index.js';
import {lockMailboxes} from '../storage/index.js';
import {deleteRequestedAccount, deleteRequestedUser} from './queries.js';

/** Resolves to the mailboxes' ids. Without these locks, a cascading delete can deadlock with a job that is changing mail. */
async function lockAccountMailboxes(transaction, accountId) {
  await lockAccount(transaction.db, accountId);
  const mailboxes = await listAccountMailboxes(transaction.db, accountId);
  const mailboxIds = mailboxes.map(mailbox => mailbox.id);
  await lockMailboxes(transaction.db, mailboxIds);
  return mailboxIds;
}

export async function purgeAccount(context, {accountId, requestedAt}) {
  await runInTransaction(context, async transaction => {
    const mailboxIds = await lockAccountMailboxes(transaction, accountId);
    await runWithGuestNotices(transaction, mailboxIds, () =>
      deleteRequestedAccount(transaction.db, accountId, requestedAt),
    );
  });
}

export async function purgeUser(context, {accountId, userId, requestedAt}) {
  await runInTransaction(context, async transaction => {
    const mailboxIds = await lockAccountMailboxes(transaction, accountId);
    await runWithGuestNotices(transaction, mailboxIds, () =>
      deleteRequestedUser(transaction.db, userId, requestedAt),
    );
    emitAccountChange(transaction, accountId);
  });
}
