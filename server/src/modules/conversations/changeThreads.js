import {NotFoundError} from '../../errors.js';
import {refreshThreads} from '../messages/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {listThreadMessages} from './queries.js';

/** The messages that the view of `folder` shows, oldest first. Throws unless every thread is in the mailbox. */
export async function getVisibleMessages(db, mailboxId, {threadIds, folder}) {
  const messages = await listThreadMessages(db, mailboxId, threadIds, folder);
  const foundThreadIds = new Set(messages.map(message => message.threadId));
  const missingThreadId = threadIds.find(
    threadId => !foundThreadIds.has(threadId),
  );
  if (missingThreadId) {
    throw new NotFoundError('Thread', missingThreadId);
  }
  return messages.filter(message => message.isVisible);
}

/** Calls `applyChange(db, visibleMessages)` under the mailbox lock, then refreshes the selected threads. */
export function changeThreads(context, mailboxId, selection, applyChange) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const messages = await getVisibleMessages(
      transaction.db,
      mailboxId,
      selection,
    );
    const result = await applyChange(transaction.db, messages);
    await refreshThreads(transaction, mailboxId, selection.threadIds);
    return result;
  });
}
