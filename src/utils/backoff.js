const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 15_000;

/** Doubles with each earlier failure, up to a delay that a waiting user still tolerates. */
export function getRetryDelayMs(failureCount) {
  return Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
}
