import {FOLDERS} from '@firmpost/common/folders';
import {createPage, decodeCursor} from '../../pagination.js';
import {searchMessages} from '../search/index.js';
import {
  listConversationsByMessage,
  listFolderConversations,
  listFolderCounters,
} from './queries.js';

const PAGE_SIZE = 50;
const SORT_KEY_PATTERN = /^\d{1,14} [0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function getSortKey({receivedAt, id}) {
  return `${receivedAt.getTime()} ${id}`;
}

function parseCursor(cursor) {
  const [epochMs, id] = decodeCursor(cursor, SORT_KEY_PATTERN).split(' ');
  return {receivedAt: new Date(Number(epochMs)), id};
}

/** In search results, a conversation is summarized by its newest matching message. */
export async function listConversations(
  context,
  mailboxId,
  {q: query, folder, filter, cursor},
) {
  const range = {
    filter,
    before: cursor ? parseCursor(cursor) : undefined,
    limit: PAGE_SIZE + 1,
  };
  const rows = query
    ? await listConversationsByMessage(
        context.db,
        mailboxId,
        await searchMessages(context, mailboxId, {...range, query, folder}),
      )
    : await listFolderConversations(context.db, mailboxId, {
        ...range,
        folder: folder ?? 'inbox',
      });
  return createPage(rows, PAGE_SIZE, getSortKey);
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
  return {items, nextCursor: null};
}
