import {sql} from 'kysely';
import {prepareQuery} from '../../db/prepareQuery.js';
import {runInTransaction} from '../../db/runInTransaction.js';

const lockMailbox = prepareQuery(
  (db, {mailboxId}) =>
    sql`select from pg_advisory_xact_lock(hashtextextended(${mailboxId}, 0))`,
);

/** Like `runWithMailboxLock` for several mailboxes. A fixed order keeps two callers from deadlocking. */
export function runWithMailboxLocks(context, mailboxIds, operation) {
  return runInTransaction(context, async transaction => {
    for (const mailboxId of mailboxIds.toSorted()) {
      await lockMailbox(transaction.db, {mailboxId});
    }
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
