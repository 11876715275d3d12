import {createHash} from 'node:crypto';
import {SECOND_MS} from '@firmpost/common/units';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {RateLimitError} from './errors.js';

function hashKey(key) {
  return createHash('sha256').update(key).digest('base64url');
}

/**
 * Counts attempts in PostgreSQL, so that all processes share each limit.
 * A limit is `{name, key, maxCount, windowMs, errorCode}`.
 */
export function createRateLimiter(pool) {
  function createCounter({name, maxCount, windowMs}) {
    return new RateLimiterPostgres({
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowMs / SECOND_MS,
    });
  }

  return {
    async consumeAttempt(limit) {
      try {
        await createCounter(limit).consume(hashKey(limit.key));
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new RateLimitError(
            limit.errorCode,
            `Rate limit ${limit.name} of ${limit.maxCount} exceeded`,
            {
              retryAfterMs: rejection.msBeforeNext,
            },
          );
        }
        throw rejection;
      }
    },

    async refundAttempt(limit) {
      await createCounter(limit).reward(hashKey(limit.key));
    },

    async deleteExpiredCounters() {
      await pool.query('delete from rate_limits where expire < $1', [
        Date.now(),
      ]);
    },
  };
}
