import {sql} from 'kysely';
import {toJsonb} from '../../db/expressions.js';

export async function insertRecipients(db, messageId, recipients) {
  await db
    .insertInto('messageRecipients')
    .values(
      recipients.map((recipient, sortIndex) => ({
        ...recipient,
        messageId,
        sortIndex,
        status: 'pending',
      })),
    )
    .execute();
}

/** Resolves to `undefined` if the send was undone or its message deleted. A retry keeps the first claim. */
export function claimMessage(db, {mailboxId, messageId, sendRequestId}, now) {
  const claimedAt = sql`coalesce(claimed_at, ${now})`;
  // A follow-up in days counts from the actual time of sending, which an outage can delay.
  const followUpDueAt = sql`coalesce(
    (
      select ${now}::timestamptz + follow_up_days * interval '24 hours'
      from message_contents where message_id = messages.id and claimed_at is null
    ),
    follow_up_due_at
  )`;
  return db
    .updateTable('messages')
    .set({
      claimedAt,
      receivedAt: claimedAt,
      followUpDueAt,
      folder: sql`case folder when 'scheduled' then 'sent' else folder end`,
    })
    .where(({and}) => and({id: messageId, mailboxId, sendRequestId}))
    .returningAll()
    .executeTakeFirst();
}

/**
 * Resolves to the recipients that changed. A failure is final, because a bounce can arrive before the
 * relay's acceptance is recorded.
 */
export async function updateRecipients(db, messageId, results) {
  const {rows} = await sql`
    update message_recipients
    set status = result->>'status', failure_message = result->>'failureMessage'
    from jsonb_array_elements(${toJsonb(results)}) as result
    where message_id = ${messageId} and address = result->>'address' and status <> 'failed'
    returning address, status
  `.execute(db);
  return rows;
}

export function findSentMessage(db, {mailboxId, threadId, internetMessageId}) {
  return db
    .selectFrom('messages')
    .selectAll()
    .where(({and}) => and({mailboxId, threadId, internetMessageId}))
    .where('claimedAt', 'is not', null)
    .executeTakeFirst();
}
