import {sql} from 'kysely';

/** Oldest first. One array takes far less memory than a row for each id. */
export async function listMessageIds(db, mailboxId) {
  const {messageIds} = await db
    .selectFrom('messages')
    .select(sql`array_agg(id order by received_at, id)`.as('messageIds'))
    .where('mailboxId', '=', mailboxId)
    .executeTakeFirstOrThrow();
  return messageIds ?? [];
}

export function findExportedMessage(db, mailboxId, messageId) {
  return db
    .selectFrom('messages')
    .innerJoin('messageContents', 'messageContents.messageId', 'messages.id')
    .selectAll('messages')
    .select(['text', 'html', 'draftHtml', 'referenceIds', 'replyTo'])
    .where(({and}) => and({id: messageId, mailboxId}))
    .executeTakeFirst();
}
