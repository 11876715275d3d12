import {
  refreshThreads,
  runWithMessageLock,
  updateMessages,
} from '../messages/index.js';
import {notifyAboutMessage} from '../notifications/index.js';
import {findPixelMessageId, incrementRecipientOpenCount} from './queries.js';

async function countOpen(transaction, message, pixelToken) {
  const {db, clock} = transaction;
  const {id, mailboxId, threadId, openCount} = message;
  const recipient = await incrementRecipientOpenCount(
    db,
    pixelToken,
    clock.getCurrentTime(),
  );
  if (!recipient) {
    return;
  }
  await updateMessages(db, mailboxId, [id], {openCount: openCount + 1});
  if (recipient.openCount === 1) {
    await notifyAboutMessage(transaction, message, recipient.address, {
      kind: 'receipt',
    });
  }
  await refreshThreads(transaction, mailboxId, [threadId]);
}

/** Counts one load of a pixel, and notifies the sender of a recipient's first. Stores nothing about the client. */
export async function recordOpen(context, pixelToken) {
  const messageId = await findPixelMessageId(context.db, pixelToken);
  if (messageId) {
    await runWithMessageLock(context, messageId, (transaction, message) =>
      countOpen(transaction, message, pixelToken),
    );
  }
}
