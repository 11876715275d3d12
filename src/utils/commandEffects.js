import {ISOLATED_FOLDERS} from '@firmpost/common/folders';
import {summarizeDraftCommand} from './drafts';

// What each command does to cached mail. The hooks lay queued commands over the server's data,
// so a change shows at once, survives a refetch, and disappears when its command is rejected.

const NO_EFFECT = {updateRow: row => row, addedRows: []};

function createThreadMatcher(conversations) {
  const threadIds = new Set(conversations.map(({threadId}) => threadId));
  return row => threadIds.has(row.threadId);
}

function getUpdateEffect({conversations, changes}) {
  const isAffected = createThreadMatcher(conversations);
  const rowChanges =
    'isRead' in changes
      ? {...changes, unreadCount: changes.isRead ? 0 : 1}
      : changes;
  return {
    updateRow: row => (isAffected(row) ? {...row, ...rowChanges} : row),
    addedRows: [],
  };
}

function getMoveEffect({conversations, folder, targetFolder}, view) {
  const isAffected = createThreadMatcher(conversations);
  const removeRow = row => (isAffected(row) ? null : row);
  if (targetFolder && view.folder === targetFolder) {
    const addedRows = conversations.map(row => ({
      ...row,
      folder: targetFolder,
    }));
    return view.filter ? NO_EFFECT : {updateRow: removeRow, addedRows};
  }
  const isSource = view.folder
    ? view.folder === (folder ?? 'inbox')
    : ISOLATED_FOLDERS.includes(targetFolder);
  return isSource ? {updateRow: removeRow, addedRows: []} : NO_EFFECT;
}

function getDraftEffect(command, view) {
  if (view.folder !== 'drafts') {
    return NO_EFFECT;
  }
  return {
    updateRow: row => (row.id === command.payload.draftId ? null : row),
    addedRows:
      command.type === 'saveDraft' ? [summarizeDraftCommand(command)] : [],
  };
}

function getListEffect(command, view) {
  if (command.type === 'updateThreads') {
    return getUpdateEffect(command.payload);
  }
  return command.payload.conversations
    ? getMoveEffect(command.payload, view)
    : getDraftEffect(command, view);
}

/** `data` is the infinite query of `view`. Rows that `command` does not affect keep their identity. */
export function applyCommandToList(data, command, view) {
  const {updateRow, addedRows} = getListEffect(command, view);
  const pages = data.pages.map((page, index) => {
    const rows = page.items.map(updateRow).filter(Boolean);
    return {...page, items: index === 0 ? [...addedRows, ...rows] : rows};
  });
  return {...data, pages};
}

const countUnread = rows => rows.filter(row => row.unreadCount > 0).length;

export function applyCommandToFolders(folders, command) {
  const {conversations = []} = command.payload;
  return folders.map(({folder, totalCount, unreadCount}) => {
    const {updateRow, addedRows} = getListEffect(command, {folder});
    const rowsBefore = conversations.filter(row => row.folder === folder);
    // Whether a saved draft is new is known only to the server.
    const movedRows = conversations.length > 0 ? addedRows : [];
    const rowsAfter = [
      ...movedRows,
      ...rowsBefore.map(updateRow).filter(Boolean),
    ];
    return {
      folder,
      totalCount: Math.max(
        0,
        totalCount + rowsAfter.length - rowsBefore.length,
      ),
      unreadCount: Math.max(
        0,
        unreadCount + countUnread(rowsAfter) - countUnread(rowsBefore),
      ),
    };
  });
}

export function applyCommandToThread(thread, {type, payload}) {
  if (
    type === 'updateThreads' &&
    createThreadMatcher(payload.conversations)({threadId: thread.id})
  ) {
    return {
      ...thread,
      messages: thread.messages.map(message => ({
        ...message,
        ...payload.changes,
      })),
    };
  }
  const isRemovedDraft = message =>
    message.state === 'draft' && message.id === payload.draftId;
  if (type !== 'saveDraft' && thread.messages.some(isRemovedDraft)) {
    return {
      ...thread,
      messages: thread.messages.filter(message => !isRemovedDraft(message)),
    };
  }
  return thread;
}
