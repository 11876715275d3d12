import {sql} from 'kysely';

const REASSIGNED_TABLE_NAMES = [
  'blobs',
  'attachments',
  'messages',
  'threadReferences',
  'contacts',
];

export async function reassignMailRows(db, sourceMailboxId, targetMailboxId) {
  const isSource = sql`mailbox_id = ${sourceMailboxId}`;
  const selectTargetValues = (tableName, column) =>
    db
      .selectFrom(tableName)
      .select(column)
      .where('mailboxId', '=', targetMailboxId);

  // First resolve the unique keys that both mailboxes hold.
  await db
    .updateTable('messages')
    .set({rawSha256: null})
    .where(isSource)
    .where('rawSha256', 'in', selectTargetValues('messages', 'rawSha256'))
    .execute();
  for (const [tableName, column] of [
    ['threadReferences', 'internetMessageId'],
    ['contacts', 'address'],
  ]) {
    await db
      .deleteFrom(tableName)
      .where(isSource)
      .where(column, 'in', selectTargetValues(tableName, column))
      .execute();
  }

  for (const tableName of REASSIGNED_TABLE_NAMES) {
    await db
      .updateTable(tableName)
      .set({mailboxId: targetMailboxId})
      .where(isSource)
      .execute();
  }
}

/** Gives the newest `limit` search rows of a transferred mailbox their messages' mailbox, and resolves to their count. */
export async function reassignSearchRows(db, sourceMailboxId, limit) {
  const {numAffectedRows} = await sql`
    update message_search
    set mailbox_id = (select mailbox_id from messages where id = message_id)
    where message_id = any(array(
      select message_id from message_search
      where mailbox_id = ${sourceMailboxId}
      order by received_at desc
      limit ${limit}
    ))
  `.execute(db);
  return Number(numAffectedRows);
}

/** Deletes a mailbox's summaries and counters, and resolves to what they covered. */
export async function deleteDerivedRows(db, mailboxId) {
  const deleteFrom = tableName =>
    db.deleteFrom(tableName).where('mailboxId', '=', mailboxId);
  const conversations = await deleteFrom('conversations')
    .returning('threadId')
    .execute();
  const usage = await deleteFrom('mailboxUsage')
    .returning('storageBytes')
    .executeTakeFirst();
  await deleteFrom('folderCounters').execute();
  return {
    threadIds: conversations.map(row => row.threadId),
    storageBytes: usage?.storageBytes ?? 0,
  };
}

export async function failUnfinishedDeliveries(db, mailboxId, failureMessage) {
  await sql`
    with failed as (
      update message_recipients set status = 'failed', failure_message = ${failureMessage}
      where status in ('pending', 'delayed')
        and message_id in (select id from messages where mailbox_id = ${mailboxId})
      returning message_id
    )
    update messages set state = 'failed', sent_at = claimed_at, send_at = null
    where id in (select message_id from failed)
  `.execute(db);
}

/** Gives each source thread that shares a Message-ID with a target thread its id, and returns those ids. */
export async function adoptSharedThreads(db, sourceMailboxId, targetMailboxId) {
  const buildUpdate = tableName => sql`
    update ${sql.table(tableName)} set thread_id = new_id from pairs
    where mailbox_id = ${sourceMailboxId} and thread_id = old_id
  `;
  const {rows} = await sql`
    with pairs as (
      select distinct on (source.thread_id) source.thread_id as old_id, target.thread_id as new_id
      from thread_references as source
      join thread_references as target using (internet_message_id)
      where source.mailbox_id = ${sourceMailboxId} and target.mailbox_id = ${targetMailboxId}
    ),
    message_rows as (${buildUpdate('messages')}),
    reference_rows as (${buildUpdate('thread_references')})
    select new_id from pairs
  `.execute(db);
  return rows.map(row => row.newId);
}
