import {ConflictError} from '../../errors.js';
import {readDraft} from '../drafts/index.js';
import {
  getMessageWithContent,
  refreshThreads,
  revertPendingMessages,
} from '../messages/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {clearRecipientCount} from './sendRequestQueries.js';

/**
 * Returns a pending message to Drafts, and can be repeated. Throws `undo_expired` once delivery has
 * claimed the message.
 */
export function undoSend(context, mailboxId, messageId) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const {db} = transaction;
    const message = await getMessageWithContent(db, mailboxId, messageId);
    const revertedIds = await revertPendingMessages(db, mailboxId, {
      id: messageId,
      claimedAt: null,
    });
    if (revertedIds.length > 0) {
      await clearRecipientCount(db, message.sendRequestId);
      await refreshThreads(transaction, mailboxId, [message.threadId]);
    } else if (message.state !== 'draft') {
      throw new ConflictError(
        'undo_expired',
        `Message ${messageId} was claimed for delivery`,
      );
    }
    return readDraft(transaction, mailboxId, messageId);
  });
}
