import {sql} from 'kysely';
import {prepareQuery} from '../../db/prepareQuery.js';
import {runInTransaction} from '../../db/runInTransaction.js';

const lockMailbox = prepareQuery(
  (db, {mailboxId}) =>
    sql`select from pg_advisory_xact_lock(hashtextextended(${mailboxId}, 0))`,
);

/** Locks until the transaction `db` ends. A fixed order keeps two callers from deadlocking. */
export async function lockMailboxes(db, mailboxIds) {
  for (const mailboxId of mailboxIds.toSorted()) {
    await lockMailbox(db, {mailboxId});
  }
}

/** Like `runWithMailboxLock` for several mailboxes. */
export function runWithMailboxLocks(context, mailboxIds, operation) {
  return runInTransaction(context, async transaction => {
    await lockMailboxes(transaction.db, mailboxIds);
    return operation(transaction);
  });
}

/**
 * Like `runInTransaction`, and holds the mailbox's lock until the commit. Every change to mail takes
 * it, which keeps threads, summaries and counters right across processes.
 */
export function runWithMailboxLock(context, mailboxId, operation) {
  return runWithMailboxLocks(context, [mailboxId], operation);
}
