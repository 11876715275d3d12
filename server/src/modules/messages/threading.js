import {randomUUID} from 'node:crypto';
import {refreshThreads} from './refreshThreads.js';
import {insertThreadReferences, replaceThreadIds} from './threadQueries.js';

/**
 * Resolves to the thread of a message that has or refers to `internetMessageIds`, merging threads that
 * it links. Subjects play no part. The caller holds the mailbox lock.
 */
export async function assignThread(
  transaction,
  mailboxId,
  internetMessageIds,
  newThreadId = randomUUID(),
) {
  const [threadId = newThreadId, ...linkedThreadIds] =
    await insertThreadReferences(
      transaction.db,
      mailboxId,
      internetMessageIds.filter(Boolean),
      newThreadId,
    );
  if (linkedThreadIds.length > 0) {
    await replaceThreadIds(
      transaction.db,
      mailboxId,
      linkedThreadIds,
      threadId,
    );
    await refreshThreads(transaction, mailboxId, linkedThreadIds);
  }
  return threadId;
}
