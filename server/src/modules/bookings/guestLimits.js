import {HOUR_MS} from '@firmpost/common/units';
import {PUBLIC_ROUTE} from '../../http/access.js';

/** Returns the options of a public route that each IP may call `config.rateLimits[limitName]` times an hour. */
export function createLimitedRoute({config, rateLimiter}, limitName) {
  return {
    ...PUBLIC_ROUTE,
    preHandler: ({ip}) =>
      rateLimiter.consumeAttempt({
        name: limitName,
        key: ip,
        maxCount: config.rateLimits[limitName],
        windowMs: HOUR_MS,
        errorCode: 'too_many_booking_requests',
      }),
  };
}
