import {FOLDERS} from '@firmpost/common/folders';
import {
  createSinglePage,
  createTimePage,
  decodeTimeCursor,
} from '../../pagination.js';
import {searchMessages} from '../search/index.js';
import {
  listConversationsByMessage,
  listFolderConversations,
  listFolderCounters,
  PAGE_SIZE,
} from './listQueries.js';

/** Resolves to a page as JSON text. In search results, a conversation is summarized by its newest matching message. */
export async function listConversationsAsJson(
  context,
  mailboxId,
  {q: query, folder, filter, cursor},
) {
  const before = decodeTimeCursor(cursor, 'receivedAt');
  const rows = query
    ? await listConversationsByMessage(context.db, {
        mailboxId,
        messageIds: await searchMessages(context, mailboxId, {
          query,
          folder,
          filter,
          before,
          limit: PAGE_SIZE + 1,
        }),
      })
    : await listFolderConversations(context.db, mailboxId, {
        folder: folder ?? 'inbox',
        filter,
        before,
      });
  const {items, nextCursor} = createTimePage(rows, PAGE_SIZE, 'receivedAt');
  return `{"items":[${items.map(row => row.itemJson).join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

export async function listFolders({db}, mailboxId) {
  const counters = await listFolderCounters(db, mailboxId);
  const items = FOLDERS.map(
    folder =>
      counters.find(counter => counter.folder === folder) ?? {
        folder,
        totalCount: 0,
        unreadCount: 0,
      },
  );
  return createSinglePage(items);
}
