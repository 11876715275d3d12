import {sql} from 'kysely';
import {toJsonb} from '../../db/expressions.js';

export async function insertRecipients(db, messageId, addresses) {
  await db
    .insertInto('messageRecipients')
    .values(
      addresses.map((address, sortIndex) => ({
        messageId,
        address,
        sortIndex,
        status: 'pending',
      })),
    )
    .execute();
}

/** Resolves to `undefined` if the send was undone or its message deleted. A retry keeps the first claim. */
export function claimMessage(db, {mailboxId, messageId, sendRequestId}, now) {
  const claimedAt = sql`coalesce(claimed_at, ${now})`;
  return db
    .updateTable('messages')
    .set({
      claimedAt,
      receivedAt: claimedAt,
      folder: sql`case folder when 'scheduled' then 'sent' else folder end`,
    })
    .where(({and}) => and({id: messageId, mailboxId, sendRequestId}))
    .returning('threadId')
    .executeTakeFirst();
}

/** A failure is final, because a bounce can arrive before the relay's acceptance is recorded. */
export async function updateRecipients(db, messageId, results) {
  await sql`
    update message_recipients
    set status = result->>'status', failure_message = result->>'failureMessage'
    from jsonb_array_elements(${toJsonb(results)}) as result
    where message_id = ${messageId} and address = result->>'address' and status <> 'failed'
  `.execute(db);
}

export function findSentMessage(db, {mailboxId, threadId, internetMessageId}) {
  return db
    .selectFrom('messages')
    .selectAll()
    .where(({and}) => and({mailboxId, threadId, internetMessageId}))
    .where('claimedAt', 'is not', null)
    .executeTakeFirst();
}
