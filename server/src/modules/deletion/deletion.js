import {DELETION_GRACE_DAY_COUNT} from '@firmpost/common/limits/accounts';
import {DAY_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ForbiddenError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {addMilliseconds} from '../../time.js';
import {
  emitAccountChange,
  getAccount,
  listUsers,
  updateAccount,
  updateUser,
} from '../accounts/index.js';
import {
  confirmPassword,
  revokeUserSessions,
  subscribeIfUnrestricted,
} from '../auth/index.js';
import {enqueueNotice} from '../systemMail/index.js';

const PURGE_DELAY_MS = DELETION_GRACE_DAY_COUNT * DAY_MS;

function createDeletionNotice(isWholeAccount) {
  const paragraph = isWholeAccount
    ? `An admin asked to delete your business. All of its mail is erased in ${DELETION_GRACE_DAY_COUNT} days, unless an admin signs in and keeps it.`
    : `You asked to delete your mailbox. Its mail is erased in ${DELETION_GRACE_DAY_COUNT} days, unless you sign in and keep it.`;
  return {
    heading: 'Your Firmpost account will be deleted',
    paragraphs: [paragraph],
  };
}

/** Signs out and schedules the purge of the whole account for an admin, or of the caller for a member. */
export async function requestDeletion(
  context,
  {accountId, userId, role},
  password,
) {
  await confirmPassword(context, userId, password);
  const isWholeAccount = role === 'admin';
  const requestedAt = context.clock.getCurrentTime();

  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    if (isWholeAccount) {
      await updateAccount(db, accountId, {deletionRequestedAt: requestedAt});
    } else {
      await updateUser(db, userId, {deletionRequestedAt: requestedAt});
    }
    await enqueueJob(
      db,
      isWholeAccount ? 'purgeAccount' : 'purgeUser',
      {accountId, userId, requestedAt},
      {delayMs: PURGE_DELAY_MS},
    );

    const users = await listUsers(db, accountId);
    for (const user of users.filter(
      ({id}) => isWholeAccount || id === userId,
    )) {
      await revokeUserSessions(transaction, user.id);
      if (user.recoveryEmail) {
        await enqueueNotice(
          db,
          user.recoveryEmail,
          createDeletionNotice(isWholeAccount),
        );
      }
    }
    emitAccountChange(transaction, accountId);
  });
}

export function cancelDeletion(context, {accountId, userId, mailboxId, role}) {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    if (role === 'admin') {
      await updateAccount(db, accountId, {deletionRequestedAt: null});
    } else if ((await getAccount(db, accountId)).deletionRequestedAt) {
      throw new ForbiddenError('forbidden', `User ${userId} is not an admin`);
    }
    await updateUser(db, userId, {deletionRequestedAt: null});
    await subscribeIfUnrestricted(transaction, {userId, mailboxId});
    emitAccountChange(transaction, accountId);
  });
}

/** The `deletion` field of the profile. */
export function describeDeletion(account, user) {
  const requestTimes = [
    account.deletionRequestedAt,
    user.deletionRequestedAt,
  ].filter(Boolean);
  if (requestTimes.length === 0) {
    return null;
  }
  const scope = account.deletionRequestedAt ? 'account' : 'mailbox';
  return {
    scope,
    purgeAt: addMilliseconds(
      new Date(Math.min(...requestTimes)),
      PURGE_DELAY_MS,
    ),
    canCancel: scope === 'mailbox' || user.role === 'admin',
  };
}
