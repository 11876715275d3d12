import {sql} from 'kysely';

/** Reads `message_search`, which is the table with an index on a mailbox's dates. */
export function listMessageKeysAfter(db, mailboxId, lastKey, limit) {
  return db
    .selectFrom('messageSearch')
    .select(['receivedAt', 'messageId'])
    .where('mailboxId', '=', mailboxId)
    .$if(Boolean(lastKey), query =>
      query.where(
        sql`(received_at, message_id) > (${lastKey.receivedAt}, ${lastKey.messageId})`,
      ),
    )
    .orderBy('receivedAt')
    .orderBy('messageId')
    .limit(limit)
    .execute();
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
