import {runInTransaction} from '../../db/runInTransaction.js';
import {
  emitAccountChange,
  getUser,
  updatePasswordHash,
} from '../accounts/index.js';
import {
  consumeCodeMailLimits,
  enqueueAdminResetMail,
  revokeUserSessions,
} from '../auth/index.js';
import {enqueueNotice} from '../systemMail/index.js';
import {getTeammate} from './queries.js';
import {assertNotCaller} from './roles.js';
import {generateTemporaryPassword} from './temporaryPassword.js';

const RESET_NOTICE = {
  heading: 'Your admin reset your Firmpost password',
  paragraphs: [
    'You were signed out everywhere, and an admin of your business was shown a temporary password for your mailbox.',
    'Add a recovery address in Settings, so that future resets go only to you.',
  ],
};

/**
 * Invalidates the teammate's password and sessions. `temporaryPassword` is null when a reset link was
 * mailed instead, so the admin cannot open the mailbox of someone who has a recovery address.
 */
export async function resetTeammatePassword(context, caller, mailboxId, ip) {
  const teammate = await getTeammate(context.db, caller.accountId, mailboxId);
  assertNotCaller(caller, teammate);
  const {
    id: userId,
    recoveryEmail,
    hasExternalRecoveryEmail,
  } = await getUser(context.db, teammate.userId);
  if (hasExternalRecoveryEmail) {
    await consumeCodeMailLimits(context, recoveryEmail, ip);
  }
  const {temporaryPassword, passwordHash} = await generateTemporaryPassword();

  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await updatePasswordHash(db, userId, passwordHash, {isTemporary: true});
    await revokeUserSessions(transaction, userId);
    emitAccountChange(transaction, caller.accountId);
    if (hasExternalRecoveryEmail) {
      await enqueueAdminResetMail(db, recoveryEmail);
      return {temporaryPassword: null};
    }
    await enqueueNotice(db, teammate.address, RESET_NOTICE);
    return {temporaryPassword};
  });
}
