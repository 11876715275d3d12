import {
  CODE_LIFETIME_MS,
  MAX_CODE_ATTEMPT_COUNT,
  SIGN_IN_CODE_LENGTH,
  SIGNUP_CODE_LENGTH,
} from '@firmpost/common/limits/accounts';
import {InvalidInputError, RateLimitError} from '../../errors.js';
import {generateCode, hashSecret} from '../../secrets.js';
import {addMilliseconds} from '../../time.js';
import {
  deleteCode,
  findCode,
  incrementCodeAttemptCount,
  upsertCode,
} from './codeQueries.js';

export const NUMERIC_CODE_FORMAT = {
  alphabet: '0123456789',
  length: SIGNUP_CODE_LENGTH,
};

/** RFC 4648 section 6. */
export const BASE32_CODE_FORMAT = {
  alphabet: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567',
  length: SIGN_IN_CODE_LENGTH,
};

/** Retries for about ten minutes. A later mail would find nobody waiting for it. */
export const CODE_JOB_OPTIONS = {maxAttemptCount: 7};

/** Base32 lacks these digits, so typing one can only mean the letter that it resembles. */
const LETTERS_BY_SIMILAR_DIGIT = {0: 'O', 1: 'I', 8: 'B'};

export function hashCode(config, code) {
  return hashSecret(
    config,
    'code',
    code.replace(/[018]/g, digit => LETTERS_BY_SIMILAR_DIGIT[digit]),
  );
}

export function createInvalidCodeError() {
  return new InvalidInputError(
    'invalid_code',
    'code is wrong, used, expired or out of attempts',
    {field: 'code'},
  );
}

/**
 * Returns a new code for `key`, which is `{purpose, userId}` or `{purpose, signupId}`, and invalidates
 * the previous one. Call it from the job that mails the code, so that no job payload holds a code.
 */
export async function issueCode({config, db, clock}, key, format) {
  const code = generateCode(format);
  await upsertCode(db, key, {
    codeHash: hashCode(config, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.getCurrentTime(), CODE_LIFETIME_MS),
  });
  return code;
}

/** Call it outside a transaction: a rollback would erase the count of a failed attempt. */
export async function consumeCode({config, db, clock}, key, code) {
  const stored = await incrementCodeAttemptCount(db, key);
  const isUsable =
    stored &&
    stored.attemptCount <= MAX_CODE_ATTEMPT_COUNT &&
    stored.expiresAt > clock.getCurrentTime();
  if (!isUsable || !(await deleteCode(db, key, hashCode(config, code)))) {
    throw createInvalidCodeError();
  }
}

/**
 * Like `consumeCode`, for a base32 code, which anyone who knows the address can try. Its attempts are
 * counted for each `ip`, so that an attacker cannot use up the owner's. Its 50 bits make that safe.
 */
export async function consumeSignInCode(
  {config, db, clock, rateLimiter},
  key,
  code,
  ip,
) {
  const stored = await findCode(db, key, clock.getCurrentTime());
  if (!stored) {
    throw createInvalidCodeError();
  }
  try {
    await rateLimiter.consumeAttempt({
      name: 'signInCodeAttempts',
      key: `${stored.codeHash} ${ip}`,
      maxCount: MAX_CODE_ATTEMPT_COUNT,
      windowMs: CODE_LIFETIME_MS,
    });
  } catch (error) {
    // A 429 would reveal that the address has an account.
    throw error instanceof RateLimitError ? createInvalidCodeError() : error;
  }
  if (!(await deleteCode(db, key, hashCode(config, code)))) {
    throw createInvalidCodeError();
  }
}
