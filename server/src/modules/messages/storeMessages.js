import {randomUUID} from 'node:crypto';
import {runInTransaction} from '../../db/runInTransaction.js';
import {pickFields} from '../../pickFields.js';
import {storeAttachments, sumAttachmentSizes} from '../attachments/index.js';
import {runWithMailboxLock, storeBlobs} from '../storage/index.js';
import {refreshThreads} from './refreshThreads.js';
import {listThreadKeys, resolveThreadIds} from './threading.js';
import {writeMessageRows} from './writeMessage.js';

const HEADER_FIELDS = [
  'fromAddress',
  'to',
  'cc',
  'bcc',
  'displayNames',
  'subject',
  'internetMessageId',
];

export function isDuplicateMessageError(error) {
  return error.constraint === 'messages_raw_sha256_key';
}

function toMessageColumns(
  parsedMessage,
  {folder, receivedAt, state = 'received', isRead = false, isStarred = false},
) {
  const {date, rawSha256} = parsedMessage;
  return {
    ...pickFields(parsedMessage, HEADER_FIELDS),
    id: randomUUID(),
    folder,
    state,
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

/** Stores the raw messages and their attachments, and resolves to an entry of `writeMessageRows` for each. */
async function storeFiles(transaction, mailboxId, entries) {
  const rawBlobIds = await storeBlobs(
    transaction.db,
    mailboxId,
    entries.map(entry => entry.parsedMessage.raw),
  );
  const rowEntries = [];
  for (const [index, {parsedMessage, attributes}] of entries.entries()) {
    const attachments = await storeAttachments(
      transaction,
      mailboxId,
      parsedMessage.attachments,
    );
    rowEntries.push({
      message: {
        ...toMessageColumns(parsedMessage, attributes),
        rawBlobId: rawBlobIds[index],
        sizeBytes: Math.max(
          parsedMessage.raw.length - sumAttachmentSizes(attachments),
          0,
        ),
      },
      content: toContentColumns(parsedMessage, attributes),
      attachments,
    });
  }
  return rowEntries;
}

function sumStorageBytes(rowEntries) {
  return rowEntries.reduce(
    (byteCount, {message, attachments}) =>
      byteCount + message.sizeBytes + sumAttachmentSizes(attachments),
    0,
  );
}

async function addToThreads(transaction, mailboxId, rowEntries) {
  const threadIds = await resolveThreadIds(
    transaction,
    mailboxId,
    rowEntries.map(({message, content}) => listThreadKeys(message, content)),
  );
  const messages = await writeMessageRows(
    transaction.db,
    mailboxId,
    rowEntries.map((entry, index) => ({
      ...entry,
      message: {...entry.message, threadId: threadIds[index]},
    })),
  );
  const followUpThreadIds = await refreshThreads(
    transaction,
    mailboxId,
    threadIds,
    sumStorageBytes(rowEntries),
  );
  return messages.map((message, index) => ({
    ...message,
    isAutomatic: rowEntries[index].content.isAutomatic,
    hasOpenFollowUp: followUpThreadIds.includes(message.threadId),
  }));
}

/**
 * Stores a few `{parsedMessage, attributes}` in one transaction, and notifies nobody beyond the live event.
 * `attributes` is `{folder, receivedAt, state?, isRead?, isStarred?, deliveredTo?, spamScore?,
 * spamReason?}`. If the mailbox has the same bytes, it throws an error that `isDuplicateMessageError`
 * recognizes, to be caught outside the transaction. Resolves to the messages in order, each with
 * `isAutomatic` and its thread's `hasOpenFollowUp`.
 */
export function storeMessages(context, mailboxId, entries) {
  return runInTransaction(context, async transaction => {
    // Before the lock, so that a large file does not hold up other changes to the mailbox.
    const rowEntries = await storeFiles(transaction, mailboxId, entries);
    return runWithMailboxLock(transaction, mailboxId, () =>
      addToThreads(transaction, mailboxId, rowEntries),
    );
  });
}
