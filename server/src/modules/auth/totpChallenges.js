import {CODE_LIFETIME_MS} from '@firmpost/common/limits/accounts';
import {runInTransaction} from '../../db/runInTransaction.js';
import {UnauthorizedError} from '../../errors.js';
import {generateToken, hashSecret} from '../../secrets.js';
import {addMilliseconds} from '../../time.js';
import {updatePasswordHash} from '../accounts/index.js';
import {createSession, revokeUserSessions} from './sessions.js';
import {consumeSecondFactor} from './totpCodes.js';
import {
  deleteTotpChallenges,
  findTotpChallenge,
  findTotpCredential,
  insertTotpChallenge,
} from './totpQueries.js';

function hashTotpToken(config, totpToken) {
  return hashSecret(config, 'totp challenge', totpToken);
}

function createExpiredError() {
  return new UnauthorizedError(
    'totp_challenge_expired',
    'totpToken is unknown, used or expired',
  );
}

function completeSignIn(context, {userId, deviceName, newPasswordHash}) {
  return runInTransaction(context, async transaction => {
    if (newPasswordHash) {
      await updatePasswordHash(transaction.db, userId, newPasswordHash);
      await revokeUserSessions(transaction, userId);
    }
    return createSession(transaction, userId, deviceName);
  });
}

/**
 * Ends every first factor. `signIn` is `{userId, deviceName, newPasswordHash?}`. Resolves to a session,
 * or to `{totpToken}` for a user with TOTP, in which case nothing changes until the challenge is passed.
 */
export async function createSessionOrChallenge(context, signIn) {
  const {config, db, clock} = context;
  const credential = await findTotpCredential(db, signIn.userId);
  if (!credential?.isEnabled) {
    return completeSignIn(context, signIn);
  }
  const totpToken = generateToken();
  await insertTotpChallenge(db, {
    ...signIn,
    tokenHash: hashTotpToken(config, totpToken),
    expiresAt: addMilliseconds(clock.getCurrentTime(), CODE_LIFETIME_MS),
  });
  return {totpToken};
}

export async function verifyTotpChallenge(context, {totpToken, code}, ip) {
  const {config, db, clock} = context;
  const tokenHash = hashTotpToken(config, totpToken);
  const challenge = await findTotpChallenge(
    db,
    tokenHash,
    clock.getCurrentTime(),
  );
  if (!challenge) {
    throw createExpiredError();
  }
  await consumeSecondFactor(context, challenge, code, ip);

  return runInTransaction(context, async transaction => {
    if (!(await deleteTotpChallenges(transaction.db, {tokenHash}))) {
      throw createExpiredError();
    }
    return completeSignIn(transaction, challenge);
  });
}
