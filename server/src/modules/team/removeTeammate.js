import {retryOnDeadlock} from '../../db/retryOnDeadlock.js';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {emitToAccount, emitToMailbox} from '../../liveEvents.js';
import {deleteUser, emitAccountChange, lockAccount} from '../accounts/index.js';
import {revokeUserSessions} from '../auth/index.js';
import {runWithGuestNotices, transferBookings} from '../bookings/index.js';
import {transferEvents} from '../calendar/index.js';
import {transferAddresses} from '../mailboxes/index.js';
import {transferMail} from '../messages/index.js';
import {transferMailNotifications} from '../notifications/index.js';
import {deleteOutOfOffice} from '../outOfOffice/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {transferTemplates} from '../templates/index.js';
import {getTeammate} from './queries.js';
import {assertNotCaller, assertOtherAdminExists} from './roles.js';

/** Whatever is not moved here is deleted with the source mailbox. */
async function transferMailbox(transaction, source, target) {
  if (target.id === source.id || target.isPendingDeletion) {
    throw new ConflictError(
      'transfer_target_invalid',
      `Mailbox ${target.id} is being removed`,
    );
  }
  await transferAddresses(transaction.db, source.id, target.id);
  await transferMail(transaction, source.id, target.id);
  await transferMailNotifications(transaction.db, source.id, target.id);
  await transferTemplates(transaction, source.id, target.id);
  await deleteOutOfOffice(transaction, source.id);
  await transferEvents(transaction, source.id, target.id);
  await transferBookings(transaction, source.id, target.id);
  for (const topic of ['aliases', 'notifications']) {
    emitToMailbox(transaction, target.id, {topic});
  }
}

function runRemoval(
  context,
  caller,
  mailboxId,
  {transferToMailboxId, confirmAddress},
) {
  const {accountId} = caller;

  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    await lockAccount(db, accountId);
    const teammate = await getTeammate(db, accountId, mailboxId);
    await assertOtherAdminExists(db, accountId, teammate.userId);
    assertNotCaller(caller, teammate);

    if (transferToMailboxId) {
      await transferMailbox(
        transaction,
        teammate,
        await getTeammate(db, accountId, transferToMailboxId),
      );
    } else if (confirmAddress !== teammate.address) {
      throw new InvalidInputError(
        'confirmation_mismatch',
        `confirmAddress is not the address of mailbox ${mailboxId}`,
        {field: 'confirmAddress'},
      );
    }
    await revokeUserSessions(transaction, teammate.userId);
    // Without the lock, the cascade can deadlock with a change to mail in progress.
    await runWithMailboxLock(transaction, mailboxId, () =>
      runWithGuestNotices(transaction, [mailboxId], () =>
        deleteUser(db, teammate.userId),
      ),
    );
    emitAccountChange(transaction, accountId);
    emitToAccount(transaction, accountId, {topic: 'calendar'});
  });
}

/** A delivery writes its files before it takes the mailbox lock, so the two can deadlock. */
export function removeTeammate(context, caller, mailboxId, options) {
  return retryOnDeadlock(() => runRemoval(context, caller, mailboxId, options));
}
