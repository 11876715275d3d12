import {DAY_MS} from '@firmpost/common/units';
import {QueryClient} from '@tanstack/react-query';

// Live updates invalidate queries, so this only bounds staleness without a socket.
const STALE_TIME_MS = 30_000;

// Offline search reads the prefetched mail from memory.
const GC_TIME_MS = DAY_MS;

/** A rejection would repeat, and a timeout has already kept the user waiting. */
function shouldRetryQuery(failureCount, error) {
  const isTransient = error.code === 'network_error' || error.status >= 500;
  return isTransient && failureCount < 1;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
        retry: shouldRetryQuery,
      },
    },
  });
}

/**
 * Like `queryClient.invalidateQueries`. That joins a first load that is in flight, whose response
 * can predate the change, so such a query is invalidated again once it has loaded.
 */
export async function invalidateQueries(queryClient, filters) {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({...filters, fetchStatus: 'fetching'})
    .filter(query => query.state.data === undefined);
  await Promise.allSettled([
    queryClient.invalidateQueries(filters),
    ...loadingQueries.map(query => query.fetch()),
  ]);
  await queryClient.invalidateQueries({
    predicate: query =>
      loadingQueries.includes(query) && query.state.status === 'success',
  });
}
