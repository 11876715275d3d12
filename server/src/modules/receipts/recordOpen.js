import {refreshThreads} from '../messages/index.js';
import {notifyAboutMessage} from '../notifications/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {
  findPixelMailboxId,
  incrementMessageOpenCount,
  incrementRecipientOpenCount,
} from './queries.js';

/** Counts one load of a pixel, and notifies the sender of a recipient's first. Stores nothing about the client. */
export async function recordOpen(context, pixelToken) {
  const mailboxId = await findPixelMailboxId(context.db, pixelToken);
  if (!mailboxId) {
    return;
  }
  await runWithMailboxLock(context, mailboxId, async transaction => {
    const {db, clock} = transaction;
    const recipient = await incrementRecipientOpenCount(
      db,
      pixelToken,
      clock.getCurrentTime(),
    );
    if (!recipient) {
      return;
    }
    const message = await incrementMessageOpenCount(db, recipient.messageId);
    if (recipient.openCount === 1) {
      await notifyAboutMessage(transaction, message, recipient.address, {
        kind: 'receipt',
      });
    }
    await refreshThreads(transaction, mailboxId, [message.threadId]);
  });
}
