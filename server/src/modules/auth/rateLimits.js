import {MAX_HOURLY_TOTP_FAILURE_COUNT} from '@firmpost/common/limits/accounts';
import {HOUR_MS, MINUTE_MS} from '@firmpost/common/units';

function createLimit({rateLimits}, name, fields) {
  return {name, maxCount: rateLimits[name], ...fields};
}

export async function consumeCodeMailLimits({config, rateLimiter}, email, ip) {
  const fields = {windowMs: HOUR_MS, errorCode: 'too_many_code_requests'};
  await rateLimiter.consumeAttempt(
    createLimit(config, 'codeMailsPerIp', {...fields, key: ip}),
  );
  await rateLimiter.consumeAttempt(
    createLimit(config, 'codeMailsPerAddress', {...fields, key: email}),
  );
}

/**
 * Counts a failure unless `checkCredentials` resolves. The attempt is counted first and refunded
 * afterwards, so that parallel guesses cannot all pass the limit.
 */
async function limitFailures(rateLimiter, limits, checkCredentials) {
  for (const limit of limits) {
    await rateLimiter.consumeAttempt(limit);
  }
  const result = await checkCredentials();
  await Promise.all(limits.map(limit => rateLimiter.refundAttempt(limit)));
  return result;
}

/** `key` identifies the password that is being guessed. */
export function limitPasswordFailures(
  {config, rateLimiter},
  {key, ip},
  checkPassword,
) {
  const errorCode = 'too_many_sign_in_attempts';
  const limits = [
    createLimit(config, 'signInFailuresPerAddressAndIp', {
      key: `${key} ${ip}`,
      windowMs: 15 * MINUTE_MS,
      errorCode,
    }),
    createLimit(config, 'signInFailuresPerAddress', {
      key,
      windowMs: HOUR_MS,
      errorCode,
    }),
  ];
  return limitFailures(rateLimiter, limits, checkPassword);
}

export function limitTotpFailures({rateLimiter}, key, checkCode) {
  const limit = {
    name: 'totpFailures',
    key,
    maxCount: MAX_HOURLY_TOTP_FAILURE_COUNT,
    windowMs: HOUR_MS,
    errorCode: 'too_many_totp_attempts',
  };
  return limitFailures(rateLimiter, [limit], checkCode);
}
