import {sql} from 'kysely';
import {runInTransaction} from '../../db/runInTransaction.js';

/**
 * Like `runInTransaction`, and holds the mailbox's lock until the commit. Every change to mail takes
 * it, which keeps threads, summaries and counters right across processes.
 */
export function runWithMailboxLock(context, mailboxId, operation) {
  return runInTransaction(context, async transaction => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${mailboxId}, 0))`.execute(
      transaction.db,
    );
    return operation(transaction);
  });
}
