import {sql} from 'kysely';
import {jsonBuildObject} from 'kysely/helpers/postgres';
import {isAnyOf} from '../../db/expressions.js';
import {prepareQuery} from '../../db/prepareQuery.js';
import {isVisibleFromFolder, SUMMARY_FIELDS} from '../messages/index.js';

export const PAGE_SIZE = 50;
const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);

const TOTAL_FIELDS = [
  'messageCount',
  'unreadCount',
  'isStarred',
  'attachmentCount',
  'attachmentName',
];

const TIME_FIELDS = ['receivedAt', 'sentAt', 'sendAt'];

function toColumnReferences(tableName, fields) {
  return Object.fromEntries(
    fields.map(field => [field, sql.ref(`${tableName}.${field}`)]),
  );
}

const CONVERSATION_COLUMNS = [
  // Node reads one JSON value several times faster than twenty columns.
  jsonBuildObject({
    ...toColumnReferences(
      'messages',
      SUMMARY_FIELDS.filter(field => !TIME_FIELDS.includes(field)),
    ),
    ...toColumnReferences('conversations', TOTAL_FIELDS),
  }).as('fields'),
  ...TIME_FIELDS.map(field => `messages.${field}`),
  'conversations.followUpId',
  'awaited.followUpDueAt',
  'awaited.followUpStatus',
];

/** Each filter is the predicate of a partial index. */
const FILTER_CONDITIONS = {
  none: sql`true`,
  unread: sql`conversations.unread_count > 0`,
  starred: sql`conversations.is_starred`,
  attachments: sql`conversations.attachment_count > 0`,
  opened: sql`conversations.is_opened`,
  waiting: sql`conversations.follow_up_id is not null`,
};

function preparePageQuery(filterCondition) {
  return prepareQuery((db, {mailboxId, folder}, before) => {
    const newest = db
      .selectFrom('conversations')
      .selectAll()
      .where('mailboxId', '=', mailboxId)
      .where('folder', '=', folder)
      .where(filterCondition)
      .$if(Boolean(before.id), query =>
        query.where(
          sql`(received_at, newest_message_id) < (${before.receivedAt}, ${before.id})`,
        ),
      )
      .orderBy('receivedAt', 'desc')
      .orderBy('newestMessageId', 'desc')
      // A limit that the planner cannot read makes it follow the index, whatever the folder's size.
      .limit(sql`(select ${ROW_LIMIT})`);
    const page = db
      .selectFrom(newest.as('newest'))
      .selectAll()
      .limit(ROW_LIMIT);
    return selectNewestFirst(
      db
        .selectFrom(page.as('conversations'))
        .innerJoin('messages', 'messages.id', 'conversations.newestMessageId'),
    );
  });
}

const PAGE_QUERIES = Object.fromEntries(
  Object.entries(FILTER_CONDITIONS).map(([filter, condition]) => [
    filter,
    preparePageQuery(condition),
  ]),
);

/** Resolves to at most `PAGE_SIZE + 1` rows. */
export function listFolderConversations(
  db,
  mailboxId,
  {folder, filter, before = {}},
) {
  return PAGE_QUERIES[filter || 'none'](db, {mailboxId, folder}, before);
}

export function listConversationsByMessage(db, mailboxId, messageIds) {
  return selectNewestFirst(
    db
      .selectFrom('messages')
      .innerJoin('conversations', join =>
        join
          .onRef('conversations.threadId', '=', 'messages.threadId')
          .onRef('conversations.folder', '=', 'messages.folder'),
      )
      .where('conversations.mailboxId', '=', mailboxId)
      .where(isAnyOf('messages.id', messageIds)),
  ).execute();
}

function selectNewestFirst(query) {
  return query
    .leftJoin('messages as awaited', 'awaited.id', 'conversations.followUpId')
    .select(CONVERSATION_COLUMNS)
    .orderBy('messages.receivedAt', 'desc')
    .orderBy('messages.id', 'desc');
}

export function listFolderCounters(db, mailboxId) {
  return db
    .selectFrom('folderCounters')
    .select(['folder', 'totalCount', 'unreadCount'])
    .where('mailboxId', '=', mailboxId)
    .execute();
}

export async function listFolderThreadIds(db, mailboxId, folder, limit) {
  const rows = await db
    .selectFrom('conversations')
    .select('threadId')
    .where('mailboxId', '=', mailboxId)
    .where('folder', '=', folder)
    .orderBy('receivedAt')
    .limit(limit)
    .execute();
  return rows.map(row => row.threadId);
}

function selectMessageStates(db, mailboxId) {
  return db
    .selectFrom('messages')
    .select([
      'id',
      'threadId',
      'folder',
      'state',
      'fromAddress',
      'isRead',
      'isStarred',
    ])
    .where('mailboxId', '=', mailboxId);
}

export function listThreadMessages(db, mailboxId, threadIds, folder) {
  return selectMessageStates(db, mailboxId)
    .select(isVisibleFromFolder(folder).as('isVisible'))
    .where(isAnyOf('threadId', threadIds))
    .orderBy('receivedAt')
    .orderBy('id')
    .execute();
}

export function listMessagesById(db, mailboxId, messageIds) {
  return selectMessageStates(db, mailboxId)
    .where(isAnyOf('id', messageIds))
    .execute();
}

/** `messageIds` and `folders` are parallel arrays. */
export async function updateMessageFolders(db, mailboxId, messageIds, folders) {
  await sql`
    update messages set folder = moves.folder
    from unnest(${messageIds}::uuid[], ${folders}::text[]) as moves (id, folder)
    where messages.mailbox_id = ${mailboxId} and messages.id = moves.id
  `.execute(db);
}
