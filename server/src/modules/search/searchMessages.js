import {parseSearchQuery} from './parseSearchQuery.js';
import {
  hasRecentMatch,
  searchAllMessages,
  searchNewestMessages,
} from './queries.js';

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
  const criteria = {
    ...parseSearchQuery(`${OPERATORS_BY_FILTER[filter] ?? ''} ${query}`),
    isStarredOnly: filter === 'starred',
    mailboxId,
    folder,
    before,
    limit,
  };
  if (!criteria.tsquery && !criteria.isUnreadOnly) {
    return [];
  }
  const messageIds = (await hasRecentMatch(db, criteria))
    ? await searchNewestMessages(db, criteria)
    : [];
  return messageIds.length === limit
    ? messageIds
    : searchAllMessages(db, criteria);
}
