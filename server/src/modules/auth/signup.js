import {DAY_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {InvalidInputError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {addMilliseconds} from '../../time.js';
import {
  createAccount,
  findUserByRecoveryEmail,
  hashPassword,
} from '../accounts/index.js';
import {sendSystemMail} from '../systemMail/index.js';
import {deleteSignups, findSignup, insertSignup} from './codeQueries.js';
import {
  CODE_JOB_OPTIONS,
  consumeCode,
  issueCode,
  NUMERIC_CODE_FORMAT,
} from './codes.js';
import {
  createSignupCodeContent,
  EXISTING_ACCOUNT_CONTENT,
} from './mailContent.js';
import {consumeCodeMailLimits} from './rateLimits.js';
import {assertExternalEmail} from './recoveryEmail.js';
import {createSession} from './sessions.js';

/** Outlasts its code, so that someone who was interrupted only has to ask for a new one. */
const SIGNUP_LIFETIME_MS = DAY_MS;

async function getSignup({db, clock}, signupId) {
  const signup = await findSignup(db, signupId, clock.getCurrentTime());
  if (!signup) {
    throw new InvalidInputError(
      'signup_expired',
      'signupId is unknown, completed or expired',
      {field: 'code'},
    );
  }
  return signup;
}

/** Answers the same whether or not `email` has an account; only the mail differs. */
export async function startSignup(
  context,
  {businessName, email, password},
  ip,
) {
  await assertExternalEmail(context, email);
  await consumeCodeMailLimits(context, email, ip);
  const passwordHash = await hashPassword(password);
  const expiresAt = addMilliseconds(
    context.clock.getCurrentTime(),
    SIGNUP_LIFETIME_MS,
  );

  return runInTransaction(context, async ({db}) => {
    const {id: signupId} = await insertSignup(db, {
      businessName,
      email,
      passwordHash,
      expiresAt,
    });
    await enqueueJob(db, 'sendSignupCode', {signupId}, CODE_JOB_OPTIONS);
    return {signupId};
  });
}

export async function resendSignupCode(context, signupId, ip) {
  const {email} = await getSignup(context, signupId);
  await consumeCodeMailLimits(context, email, ip);
  await enqueueJob(context.db, 'sendSignupCode', {signupId}, CODE_JOB_OPTIONS);
}

export async function sendSignupCode(context, {signupId}) {
  const signup = await findSignup(
    context.db,
    signupId,
    context.clock.getCurrentTime(),
  );
  if (!signup) {
    return;
  }
  if (await findUserByRecoveryEmail(context.db, signup.email)) {
    await sendSystemMail(context, signup.email, EXISTING_ACCOUNT_CONTENT);
    return;
  }
  const code = await issueCode(
    context,
    {signupId, purpose: 'signup'},
    NUMERIC_CODE_FORMAT,
  );
  await sendSystemMail(context, signup.email, createSignupCodeContent(code));
}

/** Creates the account, which does not exist until its address is proven, and signs its admin in. */
export async function verifySignup(context, {signupId, code, deviceName}) {
  const {businessName, email, passwordHash} = await getSignup(
    context,
    signupId,
  );
  await consumeCode(context, {signupId, purpose: 'signup'}, code);

  return runInTransaction(context, async transaction => {
    const user = await createAccount(transaction, {
      businessName,
      recoveryEmail: email,
      passwordHash,
    });
    await deleteSignups(transaction.db, email);
    return createSession(transaction, user.id, deviceName);
  });
}
