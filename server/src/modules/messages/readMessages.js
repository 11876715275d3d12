import {NotFoundError} from '../../errors.js';
import {
  listMessageAttachments,
  serializeAttachment,
} from '../attachments/index.js';
import {createImageEmbedder} from './createImageEmbedder.js';
import {getReadableMessage, listReadableMessages} from './queries.js';
import {listRecipients} from './recipientQueries.js';
import {renderBody} from './renderBody.js';
import {serializeSummary} from './summary.js';

function serializeMessage(
  message,
  {html, attachments, hasQuotedText, hasRemoteImages, hasOwnColors},
  recipients,
) {
  const {replyTo, deliveredTo, spamScore, isAutomatic, deliveryReport} =
    message;
  return {
    ...serializeSummary(message),
    bodyHtml: html,
    hasQuotedText,
    hasRemoteImages,
    hasOwnColors,
    replyTo,
    deliveredTo,
    spamScore,
    isAutomatic,
    deliveryReport,
    attachments: attachments.map(serializeAttachment),
    virusFlag: attachments.some(
      attachment => attachment.scanStatus === 'infected',
    ),
    // Mail that no filter put in Spam was moved there by its reader.
    spamReason:
      message.folder === 'spam' ? (message.spamReason ?? 'reported') : null,
    receipts: recipients
      .filter(({openCount}) => openCount > 0)
      .map(({address, openedAt, lastOpenedAt, openCount}) => ({
        recipient: address,
        openedAt,
        lastOpenedAt,
        openCount,
      })),
    recipients: recipients.map(({address, status, failureMessage}) => ({
      address,
      status,
      failureMessage,
    })),
  };
}

async function renderMessages(context, mailboxId, messages, options) {
  const messageIds = messages.map(message => message.id);
  const [attachments, recipients] = await Promise.all([
    listMessageAttachments(context.db, mailboxId, messageIds),
    listRecipients(context.db, messageIds),
  ]);
  const embedImages = createImageEmbedder(context.db);

  // Newest first, so that its images get the embedding budget. One at a time, to bound memory.
  const results = [];
  for (const message of messages.toReversed()) {
    const belongsToMessage = row => row.messageId === message.id;
    const body = await renderBody(context, message, options);
    const embedded = await embedImages(
      body.html,
      attachments.filter(belongsToMessage),
    );
    results.push(
      serializeMessage(
        message,
        {...body, ...embedded},
        recipients.filter(belongsToMessage),
      ),
    );
  }
  return results.reverse();
}

export async function readMessage(context, mailboxId, messageId, options) {
  const message = await getReadableMessage(context.db, mailboxId, messageId);
  const [result] = await renderMessages(context, mailboxId, [message], options);
  return result;
}

export async function readThread(context, mailboxId, threadId, folder) {
  const messages = await listReadableMessages(
    context.db,
    mailboxId,
    threadId,
    folder,
  );
  if (messages.length === 0) {
    throw new NotFoundError('Thread', threadId);
  }
  return {
    id: threadId,
    subject: messages[0].subject,
    messages: await renderMessages(context, mailboxId, messages, {
      allowRemoteImages: false,
    }),
  };
}
