import {sql} from 'kysely';

const REASSIGNED_TABLE_NAMES = [
  'blobs',
  'attachments',
  'messages',
  'messageSearch',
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
