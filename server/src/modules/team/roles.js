import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {
  emitAccountChange,
  listUsers,
  lockAccount,
  updateUser,
} from '../accounts/index.js';
import {getTeammate} from './queries.js';

/** Requires an admin other than `userId` who is not about to be purged. The caller holds `lockAccount`. */
export async function assertOtherAdminExists(db, accountId, userId) {
  const users = await listUsers(db, accountId);
  if (
    !users.some(
      user =>
        user.role === 'admin' &&
        user.id !== userId &&
        !user.deletionRequestedAt,
    )
  ) {
    throw new ConflictError('last_admin', `User ${userId} is the last admin`);
  }
}

export function assertNotCaller(caller, teammate) {
  if (teammate.userId === caller.userId) {
    throw new ConflictError(
      'own_mailbox',
      `Mailbox ${teammate.id} is the caller's own`,
    );
  }
}

export function changeRole(context, accountId, mailboxId, role) {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await lockAccount(db, accountId);
    const teammate = await getTeammate(db, accountId, mailboxId);
    if (role !== 'admin') {
      await assertOtherAdminExists(db, accountId, teammate.userId);
    }
    await updateUser(db, teammate.userId, {role});
    emitAccountChange(transaction, accountId);
    return {...teammate, role};
  });
}
