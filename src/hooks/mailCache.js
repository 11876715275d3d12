import {ISOLATED_FOLDERS} from '@firmpost/common/folders';
import {invalidateQueries} from '../services/queryClient';
import {
  applyCommandToFolders,
  applyCommandToList,
  applyCommandToThread,
} from '../utils/commandEffects';

const INVALIDATION_INTERVAL_MS = 300;

export const MAIL_KEYS = {
  folders: ['mail', 'folders'],
  lists: ['mail', 'list'],
  localLists: ['mail', 'localList'],
  threads: ['mail', 'thread'],
  messages: ['mail', 'message'],
  contactActivities: ['mail', 'contactActivity'],
  drafts: ['mail', 'draft'],
};

/** A conversation has the same messages in every folder but Spam and Trash. */
export function getThreadScope(folder) {
  return ISOLATED_FOLDERS.includes(folder) ? folder : undefined;
}

/** Refetches lists and counts, and the conversations in `threadIds`, or all when it is absent. */
export function invalidateMail(queryClient, {threadIds} = {}) {
  return Promise.all([
    invalidateQueries(queryClient, {queryKey: MAIL_KEYS.folders}),
    invalidateQueries(queryClient, {queryKey: MAIL_KEYS.lists}),
    invalidateQueries(queryClient, {queryKey: MAIL_KEYS.localLists}),
    invalidateQueries(queryClient, {queryKey: MAIL_KEYS.contactActivities}),
    invalidateQueries(queryClient, {
      queryKey: MAIL_KEYS.threads,
      predicate: ({queryKey: [, , threadId]}) =>
        !threadIds || threadIds.includes(threadId),
    }),
  ]);
}

/** Invalidates at once for the first `change` event of a burst, then once an interval for the rest. */
export function createMailInvalidator(queryClient) {
  const pendingChanges = [];
  let timer = null;

  function flushChanges() {
    const changes = pendingChanges.splice(0);
    timer =
      changes.length > 0
        ? setTimeout(flushChanges, INVALIDATION_INTERVAL_MS)
        : null;
    if (timer) {
      const threadIds = changes.flatMap(change => change.threadIds);
      invalidateMail(
        queryClient,
        threadIds.includes(undefined) ? {} : {threadIds},
      );
    }
  }

  return {
    addChange(change) {
      pendingChanges.push(change);
      if (!timer) {
        flushChanges();
      }
    },
    cancelChanges: () => clearTimeout(timer),
  };
}

function updateQueries(queryClient, queryKey, updateData) {
  for (const [key, data] of queryClient.getQueriesData({queryKey})) {
    const updatedData = data && updateData(data, key);
    if (updatedData !== data) {
      queryClient.setQueryData(key, updatedData);
    }
  }
}

/** Writes a confirmed command into the cache, so that its effect stays until the refetch arrives. */
export function commitCommand(queryClient, command, result) {
  updateQueries(queryClient, MAIL_KEYS.lists, (data, [, , view]) =>
    applyCommandToList(data, command, view),
  );
  updateQueries(queryClient, MAIL_KEYS.folders, data =>
    applyCommandToFolders(data, command),
  );
  updateQueries(queryClient, MAIL_KEYS.threads, data =>
    applyCommandToThread(data, command),
  );

  if (command.type === 'saveDraft') {
    queryClient.setQueryData([...MAIL_KEYS.drafts, result.id], result);
  }

  const {conversations, draft} = command.payload;
  const threadIds = (conversations ?? (draft && [draft]))?.map(
    ({threadId}) => threadId,
  );
  invalidateMail(queryClient, {threadIds});
}
