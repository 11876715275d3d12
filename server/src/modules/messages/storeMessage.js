import {createHash, randomUUID} from 'node:crypto';
import {toJsonb} from '../../db/expressions.js';
import {runInTransaction} from '../../db/runInTransaction.js';
import {storeAttachments, sumAttachmentSizes} from '../attachments/index.js';
import {runWithMailboxLock, storeBlob} from '../storage/index.js';
import {refreshThreads} from './refreshThreads.js';
import {assignThread} from './threading.js';
import {writeMessage} from './writeMessage.js';

export function isDuplicateMessageError(error) {
  return error.constraint === 'messages_raw_sha256_key';
}

function toMessageColumns(
  {
    raw,
    fromAddress,
    to,
    cc,
    bcc,
    displayNames,
    subject,
    date,
    internetMessageId,
  },
  {folder, receivedAt, state = 'received', isRead = false, isStarred = false},
) {
  return {
    id: randomUUID(),
    folder,
    state,
    fromAddress,
    to,
    cc,
    bcc,
    displayNames,
    subject,
    internetMessageId,
    receivedAt,
    isRead,
    isStarred,
    sentAt: date && date < receivedAt ? date : receivedAt,
    rawSha256: createHash('sha256').update(raw).digest(),
  };
}

function toContentColumns(
  {text, html, referenceIds, replyTo, isAutomatic, deliveryReport},
  {deliveredTo, spamScore, spamReason},
) {
  return {
    text,
    html,
    referenceIds,
    replyTo,
    isAutomatic,
    deliveryReport: toJsonb(deliveryReport),
    deliveredTo,
    spamScore,
    spamReason,
  };
}

/**
 * Stores a result of `parseMessage` in one transaction, and notifies nobody beyond the live event.
 * `attributes` is `{folder, receivedAt, state?, isRead?, isStarred?, deliveredTo?, spamScore?,
 * spamReason?}`. If the mailbox has the same bytes, it throws an error that `isDuplicateMessageError`
 * recognizes, to be caught outside the transaction.
 */
export function storeMessage(context, mailboxId, parsedMessage, attributes) {
  const {raw, internetMessageId, referenceIds} = parsedMessage;
  const columns = toMessageColumns(parsedMessage, attributes);

  return runInTransaction(context, async transaction => {
    // The large writes come before the lock, so they delay nothing else in the mailbox.
    const rawBlobId = await storeBlob(transaction.db, mailboxId, raw);
    const attachments = await storeAttachments(
      transaction,
      mailboxId,
      parsedMessage.attachments,
    );
    const attachmentBytes = sumAttachmentSizes(attachments);
    const sizeBytes = Math.max(raw.length - attachmentBytes, 0);

    return runWithMailboxLock(transaction, mailboxId, async () => {
      const threadId = await assignThread(transaction, mailboxId, [
        ...referenceIds,
        internetMessageId,
      ]);
      const message = await writeMessage(transaction, {
        message: {...columns, mailboxId, threadId, rawBlobId, sizeBytes},
        content: toContentColumns(parsedMessage, attributes),
        attachments,
        addedBytes: sizeBytes + attachmentBytes,
      });
      await refreshThreads(transaction, mailboxId, [threadId]);
      return message;
    });
  });
}
