import {FOLDERS} from '@firmpost/common/folders';
import {
  createSinglePage,
  createTimePage,
  decodeTimeCursor,
} from '../../pagination.js';
import {serializeFollowUp} from '../messages/index.js';
import {searchMessages} from '../search/index.js';
import {
  listConversationsByMessage,
  listFolderConversations,
  listFolderCounters,
  PAGE_SIZE,
} from './queries.js';

function serializeConversation(row) {
  const {fields, receivedAt, sentAt, sendAt, followUpId} = row;
  return Object.assign(fields, {
    receivedAt,
    sentAt,
    sendAt,
    followUp: serializeFollowUp(followUpId, row),
  });
}

/** In search results, a conversation is summarized by its newest matching message. */
export async function listConversations(
  context,
  mailboxId,
  {q: query, folder, filter, cursor},
) {
  const range = {
    filter,
    before: decodeTimeCursor(cursor, 'receivedAt'),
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
  return createTimePage(
    rows.map(serializeConversation),
    PAGE_SIZE,
    'receivedAt',
  );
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
