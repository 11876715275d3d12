import {UnauthorizedError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {splitAddress} from '../../mime/addresses.js';
import {
  findUserByRecoveryEmail,
  getUser,
  hashPassword,
  verifyPassword,
} from '../accounts/index.js';
import {findReceivingAddress, resolveRecipient} from '../mailboxes/index.js';
import {sendSystemMail} from '../systemMail/index.js';
import {
  BASE32_CODE_FORMAT,
  CODE_JOB_OPTIONS,
  consumeSignInCode,
  createInvalidCodeError,
  issueCode,
} from './codes.js';
import {ADMIN_RESET_CONTENT, createSignInCodeContent} from './mailContent.js';
import {consumeCodeMailLimits, limitPasswordFailures} from './rateLimits.js';
import {createSessionOrChallenge} from './totpChallenges.js';

/** Finds a user by recovery address, or by a business address other than an alias. */
async function findUserByEmail(db, email) {
  const user = await findUserByRecoveryEmail(db, email);
  if (user) {
    return user;
  }
  const address = await findReceivingAddress(db, splitAddress(email));
  return address && address.kind !== 'alias'
    ? getUser(db, address.userId)
    : undefined;
}

async function authenticateWithCode(context, {email, code, purpose}, ip) {
  const user = await findUserByEmail(context.db, email);
  if (!user) {
    throw createInvalidCodeError();
  }
  await consumeSignInCode(context, {userId: user.id, purpose}, code, ip);
  return user;
}

export async function signInWithPassword(
  context,
  {email, password, deviceName},
  ip,
) {
  const user = await findUserByEmail(context.db, email);
  // All of a user's addresses share one limit.
  await limitPasswordFailures(
    context,
    {key: user?.id ?? email, ip},
    async () => {
      if (!(await verifyPassword(user?.passwordHash, password))) {
        throw new UnauthorizedError(
          'invalid_credentials',
          'email is unknown or password is wrong',
          {field: 'password'},
        );
      }
    },
  );
  return createSessionOrChallenge(context, {userId: user.id, deviceName});
}

/** Only the job looks `email` up, so neither the response nor its timing reveals an account. */
export async function requestSignInCode(context, {email, purpose}, ip) {
  await consumeCodeMailLimits(context, email, ip);
  await enqueueJob(
    context.db,
    'sendSignInCode',
    {email, purpose},
    CODE_JOB_OPTIONS,
  );
}

/** True when the recovery address has come to be hosted here, in someone else's mailbox. */
async function isRecoveryEmailInOtherMailbox(context, user) {
  const recipient = await resolveRecipient(context, user.recoveryEmail);
  return Boolean(recipient) && recipient.userId !== user.id;
}

export async function sendSignInCode(context, {email, purpose, isAdminReset}) {
  const user = await findUserByEmail(context.db, email);
  if (
    !user?.recoveryEmail ||
    (await isRecoveryEmailInOtherMailbox(context, user))
  ) {
    return;
  }
  const code = await issueCode(
    context,
    {userId: user.id, purpose},
    BASE32_CODE_FORMAT,
  );
  const content = createSignInCodeContent(context.config, {
    purpose,
    email,
    code,
  });
  await sendSystemMail(
    context,
    user.recoveryEmail,
    isAdminReset ? {...content, ...ADMIN_RESET_CONTENT} : content,
  );
}

export async function signInWithCode(context, {email, code, deviceName}, ip) {
  const user = await authenticateWithCode(
    context,
    {email, code, purpose: 'sign-in'},
    ip,
  );
  return createSessionOrChallenge(context, {userId: user.id, deviceName});
}

export async function resetPassword(
  context,
  {email, code, password, deviceName},
  ip,
) {
  const user = await authenticateWithCode(
    context,
    {email, code, purpose: 'reset-password'},
    ip,
  );
  return createSessionOrChallenge(context, {
    userId: user.id,
    deviceName,
    newPasswordHash: await hashPassword(password),
  });
}

export async function enqueueAdminResetMail(db, recoveryEmail) {
  await enqueueJob(
    db,
    'sendSignInCode',
    {email: recoveryEmail, purpose: 'reset-password', isAdminReset: true},
    CODE_JOB_OPTIONS,
  );
}
