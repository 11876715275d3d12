import {sql} from 'kysely';

const SEND_TIME = sql`coalesce(send_at, created_at)`;

export async function insertSendRequest(db, sendRequest) {
  await db.insertInto('sendRequests').values(sendRequest).execute();
}

export async function findSendResponse(db, mailboxId, idempotencyKey) {
  const row = await db
    .selectFrom('sendRequests')
    .select('response')
    .where('mailboxId', '=', mailboxId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return row?.response;
}

export async function countRecipientsBetween(
  db,
  mailboxId,
  startTime,
  endTime,
) {
  const {recipientCount} = await db
    .selectFrom('sendRequests')
    .select(sql`coalesce(sum(recipient_count), 0)`.as('recipientCount'))
    .where('mailboxId', '=', mailboxId)
    .where(SEND_TIME, '>', startTime)
    .where(SEND_TIME, '<', endTime)
    .executeTakeFirstOrThrow();
  return recipientCount;
}

export async function clearRecipientCount(db, sendRequestId) {
  await db
    .updateTable('sendRequests')
    .set({recipientCount: 0})
    .where('id', '=', sendRequestId)
    .execute();
}

export async function deleteSendRequestsBefore(db, time) {
  await db.deleteFrom('sendRequests').where(SEND_TIME, '<', time).execute();
}
