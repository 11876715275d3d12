import {runWithMailboxLock} from '../storage/index.js';
import {findMessage, findMessageMailboxId} from './queries.js';

/**
 * Calls `operation(transaction, message)` under the lock of the mailbox that has the message, unless the
 * message is deleted. A transfer can move it while this awaits the lock, and then it starts again.
 */
export async function runWithMessageLock(context, messageId, operation) {
  const mailboxId = await findMessageMailboxId(context.db, messageId);
  if (!mailboxId) {
    return;
  }
  const isDone = await runWithMailboxLock(
    context,
    mailboxId,
    async transaction => {
      const message = await findMessage(transaction.db, mailboxId, messageId);
      if (message) {
        await operation(transaction, message);
      }
      return Boolean(message);
    },
  );
  if (!isDone) {
    await runWithMessageLock(context, messageId, operation);
  }
}
