import {emitToMailbox} from '../../liveEvents.js';
import {rebuildConversations} from './threadQueries.js';

/** Keeps an event within the 8,000 bytes of one NOTIFY. */
const MAX_EVENT_THREAD_COUNT = 100;

/**
 * Ends every change to messages, under the mailbox lock: updates the summaries and counters of
 * `changedThreadIds`, adds `addedBytes` to the storage usage, and tells the mailbox's devices after the
 * commit. Resolves to the ids of those threads that have an open follow-up.
 */
export async function refreshThreads(
  transaction,
  mailboxId,
  changedThreadIds,
  addedBytes = 0,
) {
  const threadIds = [...new Set(changedThreadIds)];
  const followUpRows = await rebuildConversations(transaction.db, {
    mailboxId,
    threadIds,
    addedBytes,
  });
  emitToMailbox(transaction, mailboxId, {
    topic: 'mail',
    ...(threadIds.length <= MAX_EVENT_THREAD_COUNT && {threadIds}),
  });
  return followUpRows.map(row => row.threadId);
}
