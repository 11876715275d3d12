import {randomUUID} from 'node:crypto';
import {runInTransaction} from '../../db/runInTransaction.js';
import {storeAttachments, sumAttachmentSizes} from '../attachments/index.js';
import {runWithMailboxLock, storeBlob} from '../storage/index.js';
import {refreshThreads} from './refreshThreads.js';
import {assignThread} from './threading.js';
import {writeMessageRows} from './writeMessage.js';

export function isDuplicateMessageError(error) {
  return error.constraint === 'messages_raw_sha256_key';
}

function toMessageColumns(
  {
    rawSha256,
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
    threadId: randomUUID(),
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
    rawSha256: Buffer.from(rawSha256, 'hex'),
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
    deliveryReport: JSON.stringify(deliveryReport),
    deliveredTo,
    spamScore,
    spamReason,
  };
}

/**
 * Stores a result of `parseMessage` in one transaction, and notifies nobody beyond the live event.
 * `attributes` is `{folder, receivedAt, state?, isRead?, isStarred?, deliveredTo?, spamScore?,
 * spamReason?}`. If the mailbox has the same bytes, it throws an error that `isDuplicateMessageError`
 * recognizes, to be caught outside the transaction. Resolves to the message, with its thread's
 * `hasOpenFollowUp`.
 */
export function storeMessage(context, mailboxId, parsedMessage, attributes) {
  const {raw, internetMessageId, referenceIds} = parsedMessage;
  const columns = toMessageColumns(parsedMessage, attributes);

  return runInTransaction(context, async transaction => {
    // Only threading and counting need the lock, so deliveries write their own rows in parallel.
    const rawBlobId = await storeBlob(transaction.db, mailboxId, raw);
    const attachments = await storeAttachments(
      transaction,
      mailboxId,
      parsedMessage.attachments,
    );
    const attachmentBytes = sumAttachmentSizes(attachments);
    const sizeBytes = Math.max(raw.length - attachmentBytes, 0);
    const message = await writeMessageRows(transaction.db, {
      message: {...columns, mailboxId, rawBlobId, sizeBytes},
      content: toContentColumns(parsedMessage, attributes),
      attachments,
    });

    return runWithMailboxLock(transaction, mailboxId, async () => {
      const threadId = await assignThread(
        transaction,
        mailboxId,
        [...referenceIds, internetMessageId],
        message.threadId,
        message.id,
      );
      const {hasOpenFollowUp} = await refreshThreads(
        transaction,
        mailboxId,
        [threadId],
        sizeBytes + attachmentBytes,
      );
      return {...message, threadId, hasOpenFollowUp};
    });
  });
}
