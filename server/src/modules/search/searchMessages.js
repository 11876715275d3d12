import {parseSearchQuery} from './parseSearchQuery.js';
import {searchAllMessages, searchNewestMessages} from './queries.js';

const OPERATORS_BY_FILTER = {
  unread: 'is:unread',
  attachments: 'has:attachment',
};

/**
 * Resolves to the id of the newest matching message of each thread, newest first.
 *
 * A common word fills the page from the newest messages, and a rare one has few index entries, so
 * trying both in turn is fast for either. The planner cannot make that choice: it has no useful
 * estimate for a prefix.
 */
export async function searchMessages(
  {db},
  mailboxId,
  {query, folder, filter, before, limit},
) {
  const {tsquery, isUnreadOnly} = parseSearchQuery(
    `${OPERATORS_BY_FILTER[filter] ?? ''} ${query}`,
  );
  if (!tsquery && !isUnreadOnly) {
    return [];
  }
  // A prepared query has a condition for each value that is defined.
  const criteria = {
    mailboxId,
    limit,
    tsquery: tsquery || undefined,
    folder: folder ?? undefined,
    isUnreadOnly: isUnreadOnly || undefined,
    isStarredOnly: filter === 'starred' || undefined,
    beforeTime: before?.receivedAt,
    beforeId: before?.id,
  };
  const newestRows = await searchNewestMessages(db, criteria);
  const rows =
    newestRows.length === limit
      ? newestRows
      : await searchAllMessages(db, criteria);
  return rows.map(row => row.messageId);
}
