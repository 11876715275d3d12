import {ISOLATED_FOLDERS} from '@firmpost/common/folders';
import {sql} from 'kysely';
import {prepareQuery} from '../../db/prepareQuery.js';
import {buildUsageUpdate} from '../storage/index.js';
import {LIST_ITEM_JSON} from './listItemJson.js';

/**
 * The mailbox's rows whose `column` is one of the distinct `values`, by one index lookup for each. With
 * `= any()`, the planner scans the whole of a mailbox that its statistics show as empty. The subqueries
 * hide the parameters' values, for which it would plan each execution anew.
 */
function selectRowsByKey(tableName, mailboxId, column, values) {
  return sql`
    select found.* from unnest((select ${values})) as value, lateral (
      select * from ${sql.table(tableName)}
      where mailbox_id = (select ${mailboxId}::uuid) and ${sql.ref(column)} = value
      offset 0
    ) as found
  `;
}

export const listThreadReferences = prepareQuery(
  (db, {mailboxId, internetMessageIds}) => sql`
    select internet_message_id, thread_id
    from (${selectRowsByKey('threadReferences', mailboxId, 'internetMessageId', sql`${internetMessageIds}::text[]`)}) as known
  `,
);

export const replaceThreadId = prepareQuery(
  (db, {mailboxId, oldThreadId, threadId}) => {
    const buildUpdate = tableName => sql`
    update ${sql.table(tableName)} set thread_id = ${threadId}
    where mailbox_id = (select ${mailboxId}::uuid) and thread_id = ${oldThreadId}
  `;
    return sql`with reference_rows as (${buildUpdate('threadReferences')}) ${buildUpdate('messages')}`;
  },
);

export async function deleteEmptyThreadReferences(db, mailboxId, threadIds) {
  await sql`
    delete from thread_references
    where mailbox_id = ${mailboxId} and thread_id = any(${threadIds}) and not exists (
      select from messages
      where mailbox_id = ${mailboxId} and thread_id = thread_references.thread_id
    )
  `.execute(db);
}

/** Totals cover what a folder's view shows: Spam alone, Trash alone, or all other folders together. */
function selectConversationRows(threadMessages) {
  return sql`
    select distinct on (thread_id, folder)
      mailbox_id,
      thread_id,
      folder,
      id as newest_message_id,
      received_at,
      count(*) over visible as message_count,
      count(*) filter (where not is_read) over visible as unread_count,
      bool_or(is_starred) over visible as is_starred,
      sum(attachment_count) over visible as attachment_count,
      first_value(attachment_name) over visible as attachment_name,
      open_count > 0 as is_opened,
      (array_agg(id) filter (where follow_up_status in ('waiting', 'due')) over visible)[1]
        as follow_up_id
    from (${threadMessages}) as messages
    window visible as (
      partition by thread_id, case when folder = any(${ISOLATED_FOLDERS}) then folder end
      order by attachment_name is null, received_at desc, id desc
      rows between unbounded preceding and unbounded following
    )
    order by thread_id, folder, received_at desc, id desc
  `;
}

/**
 * Rebuilds the threads' conversation rows, and updates the folder counters and the storage usage. Resolves
 * to a `{threadId}` for each of those rows that has an open follow-up.
 */
export const rebuildConversations = prepareQuery(
  (db, {mailboxId, threadIds, addedBytes}) => {
    const selectThreadRows = tableName =>
      selectRowsByKey(
        tableName,
        mailboxId,
        'threadId',
        sql`${threadIds}::uuid[]`,
      );
    return sql`
    with new_rows as (${selectConversationRows(selectThreadRows('messages'))}),
    old_rows as (${selectThreadRows('conversations')}),
    deleted as (
      delete from conversations
      where (mailbox_id, thread_id, folder) in (
        select mailbox_id, thread_id, folder from old_rows
        except
        select mailbox_id, thread_id, folder from new_rows
      )
    ),
    upserted as (
      insert into conversations (
        mailbox_id, thread_id, folder, newest_message_id, received_at, message_count, unread_count,
        is_starred, attachment_count, attachment_name, is_opened, follow_up_id, item_json
      )
      select *, (select ${LIST_ITEM_JSON} from messages where id = newest_message_id)
      from new_rows as conversations
      on conflict (mailbox_id, thread_id, folder) do update set
        newest_message_id = excluded.newest_message_id,
        received_at = excluded.received_at,
        message_count = excluded.message_count,
        unread_count = excluded.unread_count,
        is_starred = excluded.is_starred,
        attachment_count = excluded.attachment_count,
        attachment_name = excluded.attachment_name,
        is_opened = excluded.is_opened,
        follow_up_id = excluded.follow_up_id,
        item_json = excluded.item_json
    ),
    differences as (
      select folder, unread_count, 1 as delta from new_rows
      union all
      select folder, unread_count, -1 from old_rows
    ),
    counted as (
      insert into folder_counters (mailbox_id, folder, total_count, unread_count)
      select ${mailboxId}, folder, sum(delta), sum(case when unread_count > 0 then delta else 0 end)
      from differences
      group by folder
      on conflict (mailbox_id, folder) do update set
        total_count = folder_counters.total_count + excluded.total_count,
        unread_count = folder_counters.unread_count + excluded.unread_count
    ),
    usage_row as (${buildUsageUpdate(db, mailboxId, addedBytes)})
    select thread_id from new_rows where follow_up_id is not null
  `;
  },
);
