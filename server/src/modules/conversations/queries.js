import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';
import {isVisibleFromFolder} from '../messages/index.js';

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
