import {ISOLATED_FOLDERS} from '@firmpost/common/folders';
import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';
import {NotFoundError} from '../../errors.js';

/** Spam and Trash are each viewed alone. Any other `folder`, or none, shows everything outside them. */
export function isVisibleFromFolder(folder) {
  return ISOLATED_FOLDERS.includes(folder)
    ? sql`messages.folder = ${folder}`
    : sql`messages.folder <> all(${ISOLATED_FOLDERS})`;
}

function selectMessages(db, mailboxId) {
  return db
    .selectFrom('messages')
    .selectAll('messages')
    .where('mailboxId', '=', mailboxId);
}

function joinContents(query) {
  return query.innerJoin(
    'messageContents',
    'messageContents.messageId',
    'messages.id',
  );
}

/** Leaves out the unsanitized HTML, which is large and rarely needed. */
function selectReadableMessages(db, mailboxId) {
  return joinContents(selectMessages(db, mailboxId)).select([
    'replyTo',
    'deliveredTo',
    'spamScore',
    'spamReason',
    'isAutomatic',
    'deliveryReport',
    'sanitizedBody',
    'sanitizerVersion',
    sql`case when html is null then text end`.as('plainText'),
  ]);
}

export function findMessage(db, mailboxId, messageId) {
  return selectMessages(db, mailboxId)
    .where('id', '=', messageId)
    .executeTakeFirst();
}

export async function findMessageMailboxId(db, messageId) {
  const row = await db
    .selectFrom('messages')
    .select('mailboxId')
    .where('id', '=', messageId)
    .executeTakeFirst();
  return row?.mailboxId;
}

export async function isMessageIdInUse(db, messageId) {
  return Boolean(await findMessageMailboxId(db, messageId));
}

function getById(query, messageId) {
  return query
    .where('id', '=', messageId)
    .executeTakeFirstOrThrow(() => new NotFoundError('Message', messageId));
}

export function getMessageWithContent(db, mailboxId, messageId) {
  const query = joinContents(selectMessages(db, mailboxId)).select([
    'text',
    'html',
    'referenceIds',
    'deliveredTo',
    'draftHtml',
    'sourceMessageId',
    'sourceRelation',
    'signatureId',
    'followUpDays',
    'followUpAt',
  ]);
  return getById(query, messageId);
}

export function getReadableMessage(db, mailboxId, messageId) {
  return getById(selectReadableMessages(db, mailboxId), messageId);
}

export function listReadableMessages(db, mailboxId, threadId, folder) {
  return selectReadableMessages(db, mailboxId)
    .where('threadId', '=', threadId)
    .where(isVisibleFromFolder(folder))
    .orderBy('receivedAt')
    .orderBy('id')
    .execute();
}

/** Follow it with `refreshThreads`, under the mailbox lock. */
export async function updateMessages(db, mailboxId, messageIds, fields) {
  await db
    .updateTable('messages')
    .set(fields)
    .where('mailboxId', '=', mailboxId)
    .where(isAnyOf('id', messageIds))
    .execute();
}

export async function updateSanitizedBody(
  db,
  messageId,
  body,
  sanitizerVersion,
) {
  await db
    .updateTable('messageContents')
    .set({sanitizedBody: JSON.stringify(body), sanitizerVersion})
    .where('messageId', '=', messageId)
    .execute();
}

export function deleteMessageRows(db, mailboxId, messageIds) {
  return db
    .deleteFrom('messages')
    .where('mailboxId', '=', mailboxId)
    .where(isAnyOf('id', messageIds))
    .returning(['threadId', 'rawBlobId', 'sizeBytes'])
    .execute();
}

/** Turns the `pending_send` messages that match `columnValues` back into drafts, and returns their ids. */
export async function revertPendingMessages(db, mailboxId, columnValues = {}) {
  const rows = await db
    .updateTable('messages')
    .set({
      state: 'draft',
      folder: 'drafts',
      sendAt: null,
      sendRequestId: null,
      claimedAt: null,
      internetMessageId: null,
      followUpDueAt: null,
      followUpStatus: null,
    })
    .where(({and}) => and({...columnValues, mailboxId, state: 'pending_send'}))
    .returning('id')
    .execute();
  const messageIds = rows.map(row => row.id);
  await db
    .deleteFrom('messageRecipients')
    .where(isAnyOf('messageId', messageIds))
    .execute();
  return messageIds;
}
