import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {emitAccountChange, getUser} from '../accounts/index.js';
import {getMailbox} from '../mailboxes/index.js';
import {enqueueNotice} from '../systemMail/index.js';
import {TOTP_DISABLED_CONTENT, TOTP_ENABLED_CONTENT} from './mailContent.js';
import {confirmPassword} from './passwordChange.js';
import {revokeUserSessions} from './sessions.js';
import {
  consumeSecondFactor,
  generateTotpSecret,
  issueRecoveryCodes,
} from './totpCodes.js';
import {
  deleteTotpCredential,
  enableTotpCredential,
  findTotpCredential,
  upsertPendingTotpCredential,
} from './totpQueries.js';

function createSetupExpiredError(userId) {
  return new ConflictError(
    'totp_setup_expired',
    `The pending TOTP credential of user ${userId} is missing or was replaced`,
  );
}

async function reportTotpChange(transaction, userId, content) {
  const {accountId, recoveryEmail} = await getUser(transaction.db, userId);
  if (recoveryEmail) {
    await enqueueNotice(transaction.db, recoveryEmail, content);
  }
  emitAccountChange(transaction, accountId);
}

/** The `totp` field of the profile. */
export async function describeTotp(db, userId) {
  const credential = await findTotpCredential(db, userId);
  return credential?.isEnabled
    ? {recoveryCodeCount: credential.recoveryCodeHashes.length}
    : null;
}

/** Resolves to `{secret, uri}` for an authenticator app. Sign-in is unchanged until `enableTotp`. */
export async function startTotpSetup(context, {userId, mailboxId}, password) {
  const {config, db} = context;
  await confirmPassword(context, userId, password);
  const {address} = await getMailbox(db, mailboxId);
  const {encryptedSecret, ...setup} = generateTotpSecret(config, address);
  if (!(await upsertPendingTotpCredential(db, userId, encryptedSecret))) {
    throw new ConflictError(
      'totp_enabled',
      `User ${userId} already has an enabled TOTP credential`,
    );
  }
  return setup;
}

/** Also revokes the other sessions, which were started with one factor. */
export async function enableTotp(context, {userId, sessionId}, code, ip) {
  const credential = await findTotpCredential(context.db, userId);
  if (!credential || credential.isEnabled) {
    throw createSetupExpiredError(userId);
  }
  await consumeSecondFactor(context, credential, code, ip);

  return runInTransaction(context, async transaction => {
    if (!(await enableTotpCredential(transaction.db, credential))) {
      throw createSetupExpiredError(userId);
    }
    await revokeUserSessions(transaction, userId, {exceptSessionId: sessionId});
    await reportTotpChange(transaction, userId, TOTP_ENABLED_CONTENT);
    return {recoveryCodes: await issueRecoveryCodes(transaction, userId)};
  });
}

export async function replaceRecoveryCodes(
  context,
  {accountId, userId},
  password,
) {
  await confirmPassword(context, userId, password);
  const recoveryCodes = await issueRecoveryCodes(context, userId);
  emitAccountChange(context, accountId);
  return {recoveryCodes};
}

/** Takes no code, so that someone who signed in with their last recovery code can set it up again. */
export async function disableTotp(context, userId, password) {
  await confirmPassword(context, userId, password);
  await runInTransaction(context, async transaction => {
    const credential = await deleteTotpCredential(transaction.db, userId);
    if (credential?.isEnabled) {
      await reportTotpChange(transaction, userId, TOTP_DISABLED_CONTENT);
    }
  });
}
