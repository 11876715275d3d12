import {sql} from 'kysely';
import {prepareQuery} from '../../db/prepareQuery.js';
import {LIST_ITEM_JSON} from '../messages/index.js';

export const PAGE_SIZE = 50;
const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);

/** Each filter is the predicate of a partial index. */
const FILTER_CONDITIONS = {
  none: sql`true`,
  unread: sql`conversations.unread_count > 0`,
  starred: sql`conversations.is_starred`,
  attachments: sql`conversations.attachment_count > 0`,
  opened: sql`conversations.is_opened`,
  waiting: sql`conversations.follow_up_id is not null`,
};

/** The subqueries hide their values from the planner, which then follows the index whatever the folder's size. */
function preparePageQuery(filterCondition) {
  return prepareQuery((db, {mailboxId, folder}, before) =>
    db
      .selectFrom('conversations')
      .select(['newestMessageId as id', 'receivedAt', 'itemJson'])
      .where('mailboxId', '=', sql`(select ${mailboxId}::uuid)`)
      .where('folder', '=', sql`(select ${folder}::text)`)
      .where(filterCondition)
      .$if(Boolean(before.id), query =>
        query.where(
          sql`(received_at, newest_message_id) < (${before.receivedAt}, ${before.id})`,
        ),
      )
      .orderBy('receivedAt', 'desc')
      .orderBy('newestMessageId', 'desc')
      .limit(sql`(select ${ROW_LIMIT})`),
  );
}

const PAGE_QUERIES = Object.fromEntries(
  Object.entries(FILTER_CONDITIONS).map(([filter, condition]) => [
    filter,
    preparePageQuery(condition),
  ]),
);

/** Resolves to at most `PAGE_SIZE + 1` of `{id, receivedAt, itemJson}`. */
export function listFolderConversations(
  db,
  mailboxId,
  {folder, filter, before = {}},
) {
  return PAGE_QUERIES[filter || 'none'](db, {mailboxId, folder}, before);
}

/** `offset 0` makes each join one index lookup, whatever the planner expects of the mailbox. */
export const listConversationsByMessage = prepareQuery(
  (db, {mailboxId, messageIds}) =>
    db
      .selectFrom([
        sql`unnest((select ${messageIds}::uuid[]))`.as('messageId'),
        sql`lateral (select * from messages where id = message_id offset 0)`.as(
          'messages',
        ),
        sql`lateral (
        select * from conversations
        where mailbox_id = ${mailboxId} and thread_id = messages.thread_id and folder = messages.folder
        offset 0
      )`.as('conversations'),
      ])
      .select([
        'messages.id',
        'messages.receivedAt',
        sql`case newest_message_id when messages.id then item_json else ${LIST_ITEM_JSON} end`.as(
          'itemJson',
        ),
      ])
      .orderBy('messages.receivedAt', 'desc')
      .orderBy('messages.id', 'desc'),
);

export function listFolderCounters(db, mailboxId) {
  return db
    .selectFrom('folderCounters')
    .select(['folder', 'totalCount', 'unreadCount'])
    .where('mailboxId', '=', mailboxId)
    .execute();
}
