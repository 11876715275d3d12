import {
  RECOVERY_CODE_COUNT,
  TOTP_CODE_LENGTH,
} from '@firmpost/common/limits/accounts';
import {TOTP} from 'otpauth';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {decryptSecret, encryptSecret, generateCode} from '../../secrets.js';
import {BASE32_CODE_FORMAT, hashCode} from './codes.js';
import {limitTotpFailures} from './rateLimits.js';
import {
  advanceTotpCounter,
  deleteRecoveryCodeHash,
  updateRecoveryCodeHashes,
} from './totpQueries.js';

const ENCRYPTION_PURPOSE = 'totp secret';

/** Time steps before and after the current one, for clock drift and slow typing (RFC 6238 section 5.2). */
const WINDOW_STEP_COUNT = 1;

/** Uses SHA-1, six digits and 30 seconds: the library's defaults, which every authenticator app supports. */
export function generateTotpSecret(config, accountName) {
  const totp = new TOTP({issuer: 'Firmpost', label: accountName});
  const secret = totp.secret.base32;
  return {
    secret,
    uri: totp.toString(),
    encryptedSecret: encryptSecret(config, ENCRYPTION_PURPOSE, secret),
  };
}

/** Returns new recovery codes, and invalidates the previous ones. */
export async function issueRecoveryCodes({config, db}, userId) {
  const codes = Array.from({length: RECOVERY_CODE_COUNT}, () =>
    generateCode(BASE32_CODE_FORMAT),
  );
  const codeHashes = codes.map(code => hashCode(config, code));
  if (!(await updateRecoveryCodeHashes(db, userId, codeHashes))) {
    throw new ConflictError(
      'totp_disabled',
      `User ${userId} has no enabled TOTP credential`,
    );
  }
  return codes;
}

async function consumeTotpCode(
  {config, db, clock},
  {userId, encryptedSecret},
  code,
) {
  const totp = new TOTP({
    secret: decryptSecret(config, ENCRYPTION_PURPOSE, encryptedSecret),
  });
  const timestamp = clock.getCurrentTime().getTime();
  const stepOffset = totp.validate({
    token: code,
    timestamp,
    window: WINDOW_STEP_COUNT,
  });
  return (
    stepOffset !== null &&
    advanceTotpCounter(db, userId, totp.counter({timestamp}) + stepOffset)
  );
}

function consumeRecoveryCode({config, db}, {userId}, code) {
  return deleteRecoveryCodeHash(db, userId, hashCode(config, code));
}

/**
 * Uses up a TOTP code or a recovery code. Recovery codes are too long to guess, so their failures count
 * for each `ip`, and someone who has only the password cannot lock the user out.
 */
export async function consumeSecondFactor(context, credential, code, ip) {
  const {userId} = credential;
  const isTotpCode = code.length === TOTP_CODE_LENGTH;
  const consumeCode = isTotpCode ? consumeTotpCode : consumeRecoveryCode;
  await limitTotpFailures(
    context,
    isTotpCode ? userId : `${userId} ${ip}`,
    async () => {
      if (!(await consumeCode(context, credential, code))) {
        throw new InvalidInputError(
          'invalid_totp_code',
          `code is wrong or used for user ${userId}`,
          {field: 'code'},
        );
      }
    },
  );
}
