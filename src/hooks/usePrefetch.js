import {useEffect} from 'react';
import {FOLDERS} from '@firmpost/common/folders';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {MAIL_KEYS} from './mailCache';
import {getDraftOptions} from './useDrafts';
import {
  getConversationsOptions,
  getFoldersOptions,
  getThreadOptions,
} from './useMail';
import {getSignaturesOptions} from './useSignatures';
import {getTemplatesOptions} from './useTemplates';

/** Lets the visible screen's requests go first, and joins a burst of changes into one pass. */
const PREFETCH_DELAY_MS = 1500;
const PREFETCHED_ROW_COUNTS = {inbox: 50, sent: 20, drafts: 20};

/** Loads a query from the device or the server, and fetches it again unless `isCurrent(data)`. */
async function ensureCurrent(queryClient, options, isCurrent) {
  const data = await queryClient.ensureQueryData(options).catch(() => null);
  if (data && !isCurrent(data)) {
    await queryClient.prefetchQuery({...options, staleTime: 0});
  }
}

function matchesRow({messages}, row) {
  return (
    messages.length === row.messageCount &&
    messages.some(({id, state}) => id === row.id && state === row.state)
  );
}

function prefetchRow(client, queryClient, row) {
  return row.folder === 'drafts'
    ? ensureCurrent(
        queryClient,
        getDraftOptions(client, row.id),
        draft => draft.receivedAt === row.receivedAt,
      )
    : ensureCurrent(
        queryClient,
        getThreadOptions(client, row.threadId),
        thread => matchesRow(thread, row),
      );
}

async function prefetchFolder(client, queryClient, folder, signal) {
  const listOptions = getConversationsOptions(client, {folder});
  await queryClient.prefetchInfiniteQuery(listOptions);
  const rows =
    queryClient.getQueryData(listOptions.queryKey)?.pages[0].items ?? [];
  for (const row of rows.slice(0, PREFETCHED_ROW_COUNTS[folder] ?? 0)) {
    if (!signal.aborted) {
      await prefetchRow(client, queryClient, row);
    }
  }
}

/** Makes one request at a time, and only reads: nothing is marked as read. */
async function prefetchMail(client, queryClient, signal) {
  for (const folder of FOLDERS) {
    if (!signal.aborted) {
      await prefetchFolder(client, queryClient, folder, signal);
    }
  }
  await queryClient.invalidateQueries({queryKey: MAIL_KEYS.localLists});
}

/** Caches what reading and writing mail need ahead of use, and again after mail has changed. */
export function usePrefetch() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  // The counts are refetched on every change to the mailbox.
  const {dataUpdatedAt: mailChangedAt} = useQuery(getFoldersOptions(client));
  useQuery({...getSignaturesOptions(client), notifyOnChangeProps: []});
  useQuery({...getTemplatesOptions(client), notifyOnChangeProps: []});

  useEffect(() => {
    const controller = new AbortController();
    const timeout = setTimeout(
      () => prefetchMail(client, queryClient, controller.signal),
      PREFETCH_DELAY_MS,
    );
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [client, queryClient, mailChangedAt]);
}
