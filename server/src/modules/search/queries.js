import {ISOLATED_FOLDERS} from '@firmpost/common/folders';
import {sql} from 'kysely';
import {prepareQuery} from '../../db/prepareQuery.js';

/** Fills a page for any word that is in more than about 2% of the messages. */
const NEWEST_MESSAGE_COUNT = 3000;
/** Such a word is almost always in one of this many messages. */
const SAMPLED_MESSAGE_COUNT = 200;

function joinConditions(conditions) {
  return sql.join(conditions.filter(Boolean), sql` and `);
}

function matchText({tsquery}) {
  return tsquery ? sql`search_vector @@ ${tsquery}::tsquery` : sql`true`;
}

function matchPage({mailboxId, beforeTime, beforeId}) {
  const isBeforeCursor = beforeId
    ? sql`(received_at, message_id) < (${beforeTime}, ${beforeId})`
    : sql`true`;
  return sql`mailbox_id = ${mailboxId} and ${isBeforeCursor}`;
}

function matchFolderAndFlags({folder, isUnreadOnly, isStarredOnly}) {
  const conditions = [
    folder ? sql`folder = ${folder}` : sql`folder <> all(${ISOLATED_FOLDERS})`,
    isUnreadOnly && sql`not is_read`,
    isStarredOnly && sql`is_starred`,
  ];
  return joinConditions(conditions);
}

/**
 * Keeps each candidate that is the newest match of its thread, so that no thread is on two pages.
 * `offset 0` and the scalar subqueries keep the planner from checking more candidates than one page needs.
 */
function selectNewestOfEachThread(candidates, criteria) {
  return sql`
    select message_id
    from (${candidates} order by received_at desc, message_id desc offset 0) as candidates
    where message_id = (
      select id from messages
      where mailbox_id = ${criteria.mailboxId}
        and thread_id = (select thread_id from messages where id = candidates.message_id)
        and ${matchFolderAndFlags(criteria)}
        and (
          id = candidates.message_id
          or (select ${matchText(criteria)} from message_search where message_id = messages.id)
        )
      order by received_at desc, id desc
      limit 1
    )
    order by received_at desc, message_id desc
    limit ${criteria.limit}
  `;
}

function selectNewestMatches(criteria, messageCount) {
  return sql`
    select message_id, received_at
    from (
      select * from message_search
      where ${matchPage(criteria)}
      order by received_at desc, message_id desc
      limit ${sql.lit(messageCount)}
    ) as newest
    where ${matchText(criteria)}
  `;
}

/**
 * Resolves to no rows unless the sample has a match. The subqueries hide their values from the planner,
 * which then keeps one plan.
 */
export const searchNewestMessages = prepareQuery((db, parameters) => {
  const criteria = {
    ...parameters,
    mailboxId: sql`(select ${parameters.mailboxId}::uuid)`,
    limit: sql`(select ${parameters.limit}::integer)`,
  };
  const candidates = sql`
    ${selectNewestMatches(criteria, NEWEST_MESSAGE_COUNT)}
    and exists (${selectNewestMatches(criteria, SAMPLED_MESSAGE_COUNT)})
  `;
  return selectNewestOfEachThread(candidates, criteria);
});

/** Redundant for the result, but lets the planner start from a small folder or from unread mail. */
function matchNarrowScope({mailboxId, folder, isUnreadOnly, isStarredOnly}) {
  if (!folder && !isUnreadOnly && !isStarredOnly) {
    return sql`true`;
  }
  const conditions = [
    sql`mailbox_id = ${mailboxId}`,
    folder &&
      sql`thread_id in (select thread_id from conversations where mailbox_id = ${mailboxId} and folder = ${folder})`,
    matchFolderAndFlags({folder, isUnreadOnly, isStarredOnly}),
  ];
  return sql`message_id in (select id from messages where ${joinConditions(conditions)})`;
}

/** Planned for each call, since the best index depends on the mailbox, the words and the folder. */
export async function searchAllMessages(db, criteria) {
  const candidates = sql`
    with matches as materialized (
      select message_id, received_at from message_search
      where ${matchPage(criteria)} and ${matchText(criteria)} and ${matchNarrowScope(criteria)}
    )
    select * from matches
  `;
  return (await selectNewestOfEachThread(candidates, criteria).execute(db))
    .rows;
}

/** Results are ordered by this copy of `messages.received_at`, so a change to that column calls this. */
export async function updateSearchTime(db, messageId, receivedAt) {
  await db
    .updateTable('messageSearch')
    .set({receivedAt})
    .where('messageId', '=', messageId)
    .execute();
}

export async function mergePendingIndexEntries(db) {
  await sql`select gin_clean_pending_list('message_search_vector_index')`.execute(
    db,
  );
}
