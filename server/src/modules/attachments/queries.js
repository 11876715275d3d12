import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';

const IS_UNUSED = sql`
  not exists (select from message_attachments where attachment_id = attachments.id)
  and not exists (select from signatures where photo_id = attachments.id)
`;

function selectAttachments(db, attachmentIds) {
  return db
    .selectFrom('attachments')
    .selectAll()
    .where(isAnyOf('id', attachmentIds));
}

export function insertAttachment(db, attachment) {
  return db
    .insertInto('attachments')
    .values(attachment)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateAttachment(db, attachmentId, fields) {
  return db
    .updateTable('attachments')
    .set(fields)
    .where('id', '=', attachmentId)
    .returningAll()
    .executeTakeFirst();
}

export function listAttachments(db, mailboxId, attachmentIds) {
  return selectAttachments(db, attachmentIds)
    .where('mailboxId', '=', mailboxId)
    .execute();
}

export function listPendingAttachments(db, attachmentIds) {
  return selectAttachments(db, attachmentIds)
    .where('scanStatus', '=', 'pending')
    .execute();
}

export function listUnusedAttachments(db, mailboxId, attachmentIds) {
  return selectAttachments(db, attachmentIds)
    .where('mailboxId', '=', mailboxId)
    .where(IS_UNUSED)
    .execute();
}

export function listUnusedAttachmentsByMailbox(db, createdBefore) {
  return db
    .selectFrom('attachments')
    .select(['mailboxId', sql`array_agg(id)`.as('attachmentIds')])
    .where('createdAt', '<', createdBefore)
    .where(IS_UNUSED)
    .groupBy('mailboxId')
    .execute();
}

/** Each attachment also has `messageId` and `isInline`. */
export function listMessageAttachments(db, mailboxId, messageIds) {
  return db
    .selectFrom('messageAttachments')
    .innerJoin(
      'attachments',
      'attachments.id',
      'messageAttachments.attachmentId',
    )
    .selectAll('attachments')
    .select(['messageId', 'isInline'])
    .where('mailboxId', '=', mailboxId)
    .where(isAnyOf('messageId', messageIds))
    .orderBy('sortIndex')
    .execute();
}

export async function listAttachmentThreadIds(db, attachmentIds) {
  const rows = await db
    .selectFrom('messageAttachments')
    .innerJoin('messages', 'messages.id', 'messageAttachments.messageId')
    .select('threadId')
    .distinct()
    .where(isAnyOf('attachmentId', attachmentIds))
    .execute();
  return rows.map(row => row.threadId);
}

export async function insertAttachmentLinks(db, messageId, attachments) {
  const links = attachments.map(({id, isInline = false}, sortIndex) => ({
    messageId,
    attachmentId: id,
    sortIndex,
    isInline,
  }));
  if (links.length > 0) {
    await db.insertInto('messageAttachments').values(links).execute();
  }
}

export async function deleteAttachmentLinks(db, messageId) {
  await db
    .deleteFrom('messageAttachments')
    .where('messageId', '=', messageId)
    .execute();
}
