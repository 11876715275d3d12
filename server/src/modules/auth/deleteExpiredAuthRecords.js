import {SESSION_IDLE_LIFETIME_MS} from '@firmpost/common/limits/accounts';
import {addMilliseconds} from '../../time.js';
import {deleteExpiredCodesAndSignups} from './codeQueries.js';
import {deleteIdleSessions} from './sessionQueries.js';
import {deleteExpiredTotpChallenges} from './totpQueries.js';

export async function deleteExpiredAuthRecords({db, clock, rateLimiter}) {
  const now = clock.getCurrentTime();
  await deleteExpiredCodesAndSignups(db, now);
  await deleteExpiredTotpChallenges(db, now);
  await deleteIdleSessions(db, addMilliseconds(now, -SESSION_IDLE_LIFETIME_MS));
  await rateLimiter.deleteExpiredCounters();
}
