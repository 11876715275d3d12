import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {splitAddress} from '../../mime/addresses.js';
import {emitAccountChange, getUser, updateUser} from '../accounts/index.js';
import {isHostedDomain} from '../domains/index.js';
import {enqueueNotice, sendSystemMail} from '../systemMail/index.js';
import {deleteUserCodes} from './codeQueries.js';
import {
  CODE_JOB_OPTIONS,
  consumeCode,
  issueCode,
  NUMERIC_CODE_FORMAT,
} from './codes.js';
import {
  createRecoveryChangedContent,
  createRecoveryCodeContent,
} from './mailContent.js';
import {confirmPassword} from './passwordChange.js';
import {consumeCodeMailLimits} from './rateLimits.js';

/** The purpose names the address, so a code mailed to one address cannot confirm another. */
function getCodeKey(userId, email) {
  return {userId, purpose: `recovery-email ${email}`};
}

export async function assertExternalEmail(context, email) {
  if (await isHostedDomain(context, splitAddress(email).domainName)) {
    throw new InvalidInputError(
      'email_not_external',
      'email is on a hosted domain',
      {field: 'email'},
    );
  }
}

export async function requestRecoveryEmailChange(
  context,
  userId,
  {email, password},
  ip,
) {
  await confirmPassword(context, userId, password);
  await assertExternalEmail(context, email);
  await consumeCodeMailLimits(context, email, ip);
  await runInTransaction(context, async ({db}) => {
    await updateUser(db, userId, {pendingRecoveryEmail: email});
    await enqueueJob(
      db,
      'sendRecoveryEmailCode',
      {userId, email},
      CODE_JOB_OPTIONS,
    );
  });
}

export async function sendRecoveryEmailCode(context, {userId, email}) {
  const code = await issueCode(
    context,
    getCodeKey(userId, email),
    NUMERIC_CODE_FORMAT,
  );
  await sendSystemMail(context, email, createRecoveryCodeContent(code));
}

async function saveRecoveryEmail(db, userId, recoveryEmail) {
  try {
    await updateUser(db, userId, {recoveryEmail, pendingRecoveryEmail: null});
  } catch (error) {
    if (error.constraint === 'users_recovery_email_key') {
      throw new ConflictError(
        'recovery_email_taken',
        'recoveryEmail belongs to another user',
      );
    }
    throw error;
  }
}

/** Only here, once the caller has proven the address, can they learn that another account uses it. */
export async function confirmRecoveryEmail(context, userId, code) {
  const {
    accountId,
    recoveryEmail: oldEmail,
    pendingRecoveryEmail: newEmail,
  } = await getUser(context.db, userId);
  await consumeCode(context, getCodeKey(userId, newEmail), code);

  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    await saveRecoveryEmail(db, userId, newEmail);
    await deleteUserCodes(db, userId);
    if (oldEmail && oldEmail !== newEmail) {
      await enqueueNotice(db, oldEmail, createRecoveryChangedContent(newEmail));
    }
    emitAccountChange(transaction, accountId);
  });
}
