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
export async function limitSignInFailures(
  {config, rateLimiter},
  {email, ip},
  checkCredentials,
) {
  const errorCode = 'too_many_sign_in_attempts';
  const limits = [
    createLimit(config, 'signInFailuresPerAddressAndIp', {
      key: `${email} ${ip}`,
      windowMs: 15 * MINUTE_MS,
      errorCode,
    }),
    createLimit(config, 'signInFailuresPerAddress', {
      key: email,
      windowMs: HOUR_MS,
      errorCode,
    }),
  ];
  for (const limit of limits) {
    await rateLimiter.consumeAttempt(limit);
  }
  const result = await checkCredentials();
  await Promise.all(limits.map(limit => rateLimiter.refundAttempt(limit)));
  return result;
}
