import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {insertAccount, insertUser} from './queries.js';

export async function createUser(
  {db, clock},
  {accountId, recoveryEmail, passwordHash, role, isPasswordTemporary = false},
) {
  const user = await insertUser(db, {
    accountId,
    recoveryEmail,
    passwordHash,
    role,
    isPasswordTemporary,
    createdAt: clock.getCurrentTime(),
  });
  if (!user) {
    throw new ConflictError(
      'email_taken',
      'recoveryEmail belongs to another user',
    );
  }
  return user;
}

/** Creates an account and returns its first user, an admin. */
export function createAccount(
  context,
  {businessName, recoveryEmail, passwordHash},
) {
  return runInTransaction(context, async transaction => {
    const account = await insertAccount(transaction.db, {
      name: businessName,
      createdAt: context.clock.getCurrentTime(),
    });
    return createUser(transaction, {
      accountId: account.id,
      recoveryEmail,
      passwordHash,
      role: 'admin',
    });
  });
}
