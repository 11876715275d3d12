import {sql} from 'kysely';

/** Mail to `name+tag@` is normally answered from `name@`. */
export function listMessagesAwaitingReply(
  db,
  {mailboxId, threadId, fromAddress},
) {
  return db
    .selectFrom('messages')
    .selectAll()
    .where(({and}) => and({mailboxId, threadId}))
    .where('claimedAt', 'is not', null)
    .where('followUpStatus', 'in', ['waiting', 'due'])
    .where(
      sql`exists (
      select from message_recipients
      where message_id = messages.id and ${fromAddress} in (address, regexp_replace(address, '[+][^@]*@', '@'))
    )`,
    )
    .execute();
}

/** Replaces the choice made in the draft, from which delivery and Undo would restore the old time. */
export async function updateFollowUpChoice(db, messageId, followUpAt) {
  await db
    .updateTable('messageContents')
    .set({followUpDays: null, followUpAt})
    .where('messageId', '=', messageId)
    .execute();
}
