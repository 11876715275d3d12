import {refreshThreads} from './refreshThreads.js';
import {insertThreadReferences, replaceThreadIds} from './threadQueries.js';

/**
 * Resolves to the thread of a message that has or refers to `internetMessageIds`, merging threads that
 * it links. Subjects play no part. `messageId` optionally names a stored message to move to that thread.
 * The caller holds the mailbox lock.
 */
export async function assignThread(
  transaction,
  mailboxId,
  internetMessageIds,
  newThreadId,
  messageId,
) {
  const knownThreads = await insertThreadReferences(transaction.db, {
    mailboxId,
    internetMessageIds: internetMessageIds.filter(Boolean),
    newThreadId,
    messageId,
  });
  const [threadId = newThreadId, ...linkedThreadIds] = knownThreads.map(
    row => row.threadId,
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
