import {emitToMailbox} from '../../liveEvents.js';
import {rebuildConversations} from './threadQueries.js';

/** Keeps an event within the 8,000 bytes of one NOTIFY. */
const MAX_EVENT_THREAD_COUNT = 100;

/**
 * Ends every change to messages, under the mailbox lock: updates the summaries and counters of
 * `changedThreadIds`, adds `addedBytes` to the storage usage, and tells the mailbox's devices after the
 * commit. Resolves to `{hasOpenFollowUp}` for those threads.
 */
export async function refreshThreads(
  transaction,
  mailboxId,
  changedThreadIds,
  addedBytes = 0,
) {
  const threadIds = [...new Set(changedThreadIds)];
  const followUps = await rebuildConversations(transaction.db, {
    mailboxId,
    threadIds,
    addedBytes,
  });
  emitToMailbox(transaction, mailboxId, {
    topic: 'mail',
    ...(threadIds.length <= MAX_EVENT_THREAD_COUNT && {threadIds}),
  });
  return {hasOpenFollowUp: followUps.length > 0};
}
