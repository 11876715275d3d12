import {experimental_createQueryPersister as createQueryPersister} from '@tanstack/query-persist-client-core';
import {MAX_ROW_LENGTH, createBoundedStorage} from './boundedStorage';

const THREADS_KEY = ['mail', 'thread'];
const EMBEDDED_IMAGE_PATTERN = /data:image\/[\w+.-]+;base64,[\w+/=]+/g;

/** A query opts out of the device's cache with `meta: {isMemoryOnly: true}`. */
const shouldPersist = query => !query.meta?.isMemoryOnly;

function keepFirstPage(data) {
  return data?.pages
    ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
    : data;
}

/** A conversation too large for one row keeps its text and loses its embedded images. */
function serializeQuery({state: {data, dataUpdatedAt}, ...entry}) {
  const json = JSON.stringify({
    ...entry,
    state: {data: keepFirstPage(data), dataUpdatedAt, errorUpdatedAt: 0},
  });
  return json.length > MAX_ROW_LENGTH
    ? json.replace(EMBEDDED_IMAGE_PATTERN, '')
    : json;
}

/** Keeps the signed-in user's queries on the device, one a row. Another app version's rows are dropped. */
export function createQueryPersistence({storage, device}, queryClient) {
  let userStorage = null;
  let unsubscribe = null;

  function setPersisters(persister, threadPersister) {
    const options = queryClient.getDefaultOptions();
    queryClient.setDefaultOptions({
      ...options,
      queries: {...options.queries, persister: persister?.persisterFn},
    });
    queryClient.setQueryDefaults(THREADS_KEY, {
      persister: threadPersister?.persisterFn,
    });
  }

  function openCache(userId) {
    userStorage = createBoundedStorage(storage, userId);
    const options = {
      storage: userStorage,
      buster: device.getAppVersion(),
      maxAge: Infinity,
      serialize: serializeQuery,
      filters: {predicate: shouldPersist},
    };
    const persister = createQueryPersister({
      ...options,
      refetchOnRestore: 'always',
    });
    // Conversations are large, so they are refetched only when opened or known to have changed.
    setPersisters(persister, createQueryPersister(options));

    // The persister saves fetched data by itself, but not the result of `setQueryData`.
    unsubscribe = queryClient.getQueryCache().subscribe(({query, action}) => {
      if (action?.manual && shouldPersist(query)) {
        persister.persistQuery(query);
      }
    });
  }

  /** Empties the memory, and stops writing to the device. */
  function closeCache() {
    unsubscribe?.();
    setPersisters();
    queryClient.clear();
    userStorage?.closeStorage();
  }

  async function clearCache() {
    const clearing = userStorage?.clearStorage();
    closeCache();
    await clearing;
  }

  return {openCache, closeCache, clearCache};
}
