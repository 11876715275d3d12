import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {
  emitAccountChange,
  getUser,
  hashPassword,
  updatePasswordHash,
  verifyPassword,
} from '../accounts/index.js';
import {limitPasswordFailures} from './rateLimits.js';
import {revokeUserSessions, subscribeIfUnrestricted} from './sessions.js';

/** Throws `wrong_password` for `field`. Failures are limited for the user, from whichever IP address. */
export async function confirmPassword(
  context,
  userId,
  password,
  field = 'password',
) {
  // Counted apart from sign-ins, whose limit an attacker can reach.
  const key = `confirmation ${userId}`;
  await limitPasswordFailures(context, {key, ip: 'any'}, async () => {
    const {passwordHash} = await getUser(context.db, userId);
    if (!(await verifyPassword(passwordHash, password))) {
      throw new InvalidInputError(
        'wrong_password',
        `${field} is wrong for user ${userId}`,
        {field},
      );
    }
  });
}

async function savePassword(context, {accountId, userId, sessionId}, password) {
  const passwordHash = await hashPassword(password);
  await runInTransaction(context, async transaction => {
    await updatePasswordHash(transaction.db, userId, passwordHash);
    await revokeUserSessions(transaction, userId, {exceptSessionId: sessionId});
    emitAccountChange(transaction, accountId);
  });
}

export async function changePassword(
  context,
  caller,
  {currentPassword, password},
) {
  await confirmPassword(
    context,
    caller.userId,
    currentPassword,
    'currentPassword',
  );
  await savePassword(context, caller, password);
}

export async function replaceTemporaryPassword(context, caller, password) {
  const user = await getUser(context.db, caller.userId);
  if (!user.isPasswordTemporary) {
    throw new ConflictError(
      'password_not_temporary',
      `User ${user.id} has no temporary password`,
    );
  }
  if (await verifyPassword(user.passwordHash, password)) {
    throw new InvalidInputError(
      'password_unchanged',
      'password equals the temporary password',
      {field: 'password'},
    );
  }
  await savePassword(context, caller, password);
  await subscribeIfUnrestricted(context, caller);
}
