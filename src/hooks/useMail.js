import {useMemo} from 'react';
import {
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useApiClient} from '../context/ApiClientContext';
import * as mailService from '../services/mailService';
import {selectCommands} from '../store/commandsSlice';
import {
  applyCommandToFolders,
  applyCommandToList,
  applyCommandToThread,
} from '../utils/commandEffects';
import {sortConversations} from '../utils/conversations';
import {findMatchingRows} from '../utils/localSearch';
import {MAIL_KEYS, getThreadScope} from './mailCache';
import {useIsOnline} from './useIsOnline';
import {useServiceMutation} from './useServiceMutation';

const getRows = list => list.pages.flatMap(page => page.items);

export function getFoldersOptions(client) {
  return queryOptions({
    queryKey: MAIL_KEYS.folders,
    queryFn: () => mailService.fetchFolders(client),
  });
}

export function getConversationsOptions(client, view) {
  return infiniteQueryOptions({
    queryKey: [...MAIL_KEYS.lists, view],
    queryFn: ({pageParam}) =>
      mailService.fetchConversations(client, view, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    meta: {isMemoryOnly: Boolean(view.q || view.filter)},
  });
}

export function getThreadOptions(client, threadId, folder) {
  const scope = getThreadScope(folder);
  return queryOptions({
    queryKey: [...MAIL_KEYS.threads, threadId, {scope}],
    queryFn: () => mailService.fetchThread(client, threadId, scope),
  });
}

/** Returns `data` as it will be once the queued commands are confirmed. */
function useOptimisticData(data, applyCommand, view) {
  const commands = useSelector(selectCommands);
  return useMemo(
    () =>
      data &&
      commands.reduce(
        (result, command) => applyCommand(result, command, view),
        data,
      ),
    [data, commands, applyCommand, view],
  );
}

/** Returns `{folder: {totalCount, unreadCount}}`, which is empty until the counts have loaded. */
export function useFolderCounts() {
  const {data} = useQuery(getFoldersOptions(useApiClient()));
  const folders = useOptimisticData(data, applyCommandToFolders) ?? [];
  return Object.fromEntries(folders.map(counts => [counts.folder, counts]));
}

/** Builds a search or a filtered list from the folders and conversations in the cache. */
function buildListFromCache(queryClient, view) {
  const readData = queryKey =>
    queryClient.getQueriesData({queryKey}).flatMap(([, data]) => data ?? []);
  const rows = readData(MAIL_KEYS.lists).flatMap(getRows);
  return {
    pages: [{items: findMatchingRows(rows, readData(MAIL_KEYS.threads), view)}],
  };
}

/** `view` is a memoized `{folder, filter, q}`. `data` is the rows of all loaded pages. */
export function useConversations(view) {
  const queryClient = useQueryClient();
  const usesCache = !useIsOnline() && Boolean(view.q || view.filter);
  const query = useInfiniteQuery({
    ...getConversationsOptions(useApiClient(), view),
    enabled: Boolean(view.folder || view.q),
    placeholderData: view.q ? keepPreviousData : undefined,
  });
  const cacheQuery = useQuery({
    queryKey: [...MAIL_KEYS.localLists, view],
    queryFn: () => buildListFromCache(queryClient, view),
    enabled: usesCache,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    meta: {isMemoryOnly: true},
  });
  const storedList = usesCache ? cacheQuery.data : query.data;
  const list = useOptimisticData(storedList, applyCommandToList, view);
  const data = useMemo(() => list && sortConversations(getRows(list)), [list]);
  return {...query, data};
}

export function useThread(threadId, folder) {
  const query = useQuery(getThreadOptions(useApiClient(), threadId, folder));
  return {...query, data: useOptimisticData(query.data, applyCommandToThread)};
}

export function useMessage(messageId, {remoteImages = false, enabled}) {
  const client = useApiClient();
  return useQuery({
    queryKey: [...MAIL_KEYS.messages, messageId, {remoteImages}],
    queryFn: () => mailService.fetchMessage(client, messageId, {remoteImages}),
    enabled,
    meta: {isMemoryOnly: true},
  });
}

export function useEmptyTrash() {
  return useServiceMutation(mailService.emptyTrash, ['mail']);
}
