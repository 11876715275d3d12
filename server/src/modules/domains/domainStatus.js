import {DAY_MS, HOUR_MS, MINUTE_MS} from '@firmpost/common/units';

/** Longer than any common DNS cache lifetime. */
export const VERIFICATION_WINDOW_MS = 72 * HOUR_MS;

/** Leaves time to renew a lapsed registration after the warning. */
export const EXPIRY_DELAY_MS = 7 * DAY_MS;

/** The status after a check in which every required query was answered. */
export function getNextStatus(
  {status, verificationStartedAt, nxdomainSince},
  isComplete,
  now,
) {
  if (isComplete) {
    return 'active';
  }
  if (
    status === 'verifying' &&
    now - verificationStartedAt >= VERIFICATION_WINDOW_MS
  ) {
    return 'failed';
  }
  if (
    status === 'active' &&
    nxdomainSince &&
    now - nxdomainSince >= EXPIRY_DELAY_MS
  ) {
    return 'expired';
  }
  return status;
}

/** Returns null for a status that only Verify can change. Checks are frequent while someone is likely to be waiting. */
export function getRecheckDelayMs({status, verificationStartedAt}, now) {
  if (status === 'verifying') {
    return now - verificationStartedAt < HOUR_MS ? MINUTE_MS : 15 * MINUTE_MS;
  }
  return status === 'active' || status === 'expired' ? 6 * HOUR_MS : null;
}
