import {QueryClient} from '@tanstack/react-query';

// Live updates invalidate queries, so this only bounds staleness without a socket.
const STALE_TIME_MS = 30_000;

/** A rejection would repeat, and a timeout has already kept the user waiting. */
function shouldRetryQuery(failureCount, error) {
  const isTransient = error.code === 'network_error' || error.status >= 500;
  return isTransient && failureCount < 1;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {staleTime: STALE_TIME_MS, retry: shouldRetryQuery},
    },
  });
}
