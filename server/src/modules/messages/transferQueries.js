import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';

/** Resolves to `{threadId, threadKeys}` for each thread that the newest `messageCount` messages are in. */
export async function listNewestThreads(db, storeId, messageCount) {
  const {rows} = await sql`
    select thread_id, array(
      select internet_message_id from thread_references where thread_id = threads.thread_id
    ) as thread_keys
    from (
      select distinct (select thread_id from messages where id = message_id) as thread_id
      from (
        select message_id from message_search
        where mailbox_id = ${storeId}
        order by received_at desc
        limit ${messageCount}
      ) as newest
    ) as threads
  `.execute(db);
  return rows;
}

/** Resolves to the ids of the moved messages. A message whose bytes the target has already loses its hash. */
export async function reassignThreads(
  db,
  storeId,
  targetMailboxId,
  {oldThreadIds, newThreadIds},
) {
  // The subquery hides that statistics show the target as empty, for which each lookup would scan it.
  const isInTarget = sql`mailbox_id = (select ${targetMailboxId}::uuid)`;
  const isInOldThread = sql`mailbox_id = ${storeId} and thread_id = any(${oldThreadIds})`;
  const newThreadId = sql`(${newThreadIds}::uuid[])[array_position(${oldThreadIds}::uuid[], thread_id)]`;
  const {rows} = await sql`
    with old_references as (
      delete from thread_references where ${isInOldThread} returning *
    ), new_references as (
      insert into thread_references (mailbox_id, internet_message_id, thread_id)
      select ${targetMailboxId}, internet_message_id, ${newThreadId} from old_references
      on conflict do nothing
    )
    update messages set
      mailbox_id = ${targetMailboxId},
      thread_id = ${newThreadId},
      raw_sha256 = nullif(raw_sha256, (
        select raw_sha256 from messages as duplicate
        where ${isInTarget} and duplicate.raw_sha256 = messages.raw_sha256
      ))
    where ${isInOldThread}
    returning id
  `.execute(db);
  return rows.map(row => row.id);
}

async function reassignRows(db, tableName, condition, mailboxId) {
  await db.updateTable(tableName).set({mailboxId}).where(condition).execute();
}

async function reassignAttachments(db, condition, mailboxId) {
  const blobIds = sql`array(select blob_id from attachments where ${condition})`;
  await reassignRows(db, 'blobs', isAnyOf('id', blobIds), mailboxId);
  await reassignRows(db, 'attachments', condition, mailboxId);
}

export async function reassignMessageParts(db, messageIds, mailboxId) {
  const isOfMessage = isAnyOf('messageId', messageIds);
  const rawBlobIds = sql`array(select raw_blob_id from messages where ${isAnyOf('id', messageIds)})`;
  const attachmentIds = sql`array(select attachment_id from message_attachments where ${isOfMessage})`;
  await reassignRows(db, 'messageSearch', isOfMessage, mailboxId);
  await reassignRows(db, 'notifications', isOfMessage, mailboxId);
  await reassignRows(db, 'blobs', isAnyOf('id', rawBlobIds), mailboxId);
  await reassignAttachments(db, isAnyOf('id', attachmentIds), mailboxId);
}

/** They are in no message, and count toward the storage usage until they are cleaned up. */
export function reassignRemainingAttachments(db, storeId, mailboxId) {
  return reassignAttachments(db, sql`mailbox_id = ${storeId}`, mailboxId);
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
