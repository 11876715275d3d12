import {sql} from 'kysely';
import {parseExportedMessageId} from '../../mime/messageIds.js';

/** Resolves to `undefined` while the mailbox has a running import. */
export function insertMailImport(db, fields) {
  return db
    .insertInto('mailImports')
    .values(fields)
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function findMailImport(db, columnValues) {
  return db
    .selectFrom('mailImports')
    .selectAll()
    .where(({and}) => and(columnValues))
    .executeTakeFirst();
}

export function listMailImportRows(db, mailboxId, limit) {
  return db
    .selectFrom('mailImports')
    .selectAll()
    .where('mailboxId', '=', mailboxId)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

/** Resolves to whether a running import matched `columnValues`. */
export async function updateRunningImport(db, columnValues, fields) {
  const {numUpdatedRows} = await db
    .updateTable('mailImports')
    .set(fields)
    .where(({and}) => and({...columnValues, status: 'running'}))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function recordProgress(
  db,
  {id, sliceIndex},
  {checkpoint, progress},
  counterName,
) {
  return updateRunningImport(
    db,
    {id, sliceIndex},
    {
      checkpoint,
      progress,
      errorCode: null,
      [counterName]: sql`${sql.ref(counterName)} + 1`,
    },
  );
}

/**
 * Finds a copy whose bytes differ, as after export by another program. Some senders reuse a Message-ID,
 * so the sender, subject and date must match too. Mail to oneself is kept as both sent and received.
 * A draft from the mailbox's own export is found by its id.
 */
export async function hasEquivalentMessage(
  db,
  mailboxId,
  {internetMessageId, fromAddress, subject, date, receivedAt, state},
) {
  const {rows} = await sql`
    select from thread_references
    join messages using (mailbox_id, thread_id, internet_message_id)
    where mailbox_id = ${mailboxId} and internet_message_id = ${internetMessageId}
      and from_address = ${fromAddress} and subject = ${subject}
      and (state = 'received') = ${state === 'received'}
      and date_trunc('second', coalesce(sent_at, received_at))
        = date_trunc('second', least(${date}::timestamptz, ${receivedAt}))
    union all
    select from messages
    where mailbox_id = ${mailboxId} and id = ${parseExportedMessageId(internetMessageId)}
  `.execute(db);
  return rows.length > 0;
}

export async function updateDraftHtml(db, messageId, draftHtml) {
  await db
    .updateTable('messageContents')
    .set({draftHtml})
    .where('messageId', '=', messageId)
    .execute();
}
