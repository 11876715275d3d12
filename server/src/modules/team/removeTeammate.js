import {retryOnDeadlock} from '../../db/retryOnDeadlock.js';
import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {emitToAccount, emitToMailbox} from '../../liveEvents.js';
import {deleteUser, emitAccountChange, lockAccount} from '../accounts/index.js';
import {revokeUserSessions} from '../auth/index.js';
import {runWithGuestNotices, transferBookings} from '../bookings/index.js';
import {transferEvents} from '../calendar/index.js';
import {copyContacts} from '../contacts/index.js';
import {transferAddresses} from '../mailboxes/index.js';
import {releaseMail} from '../messages/index.js';
import {deleteOutOfOffice} from '../outOfOffice/index.js';
import {lockMailboxes} from '../storage/index.js';
import {transferTemplates} from '../templates/index.js';
import {getTeammate} from './queries.js';
import {assertNotCaller, assertOtherAdminExists} from './roles.js';

/** Apart from mail, whatever is not moved here is deleted with the source mailbox. */
async function transferMailbox(transaction, source, target) {
  if (target.id === source.id || target.isPendingDeletion) {
    throw new ConflictError(
      'transfer_target_invalid',
      `Mailbox ${target.id} is being removed`,
    );
  }
  await transferAddresses(transaction.db, source.id, target.id);
  await copyContacts(transaction.db, source.id, target.id);
  await transferTemplates(transaction, source.id, target.id);
  await deleteOutOfOffice(transaction, source.id);
  await transferEvents(transaction, source.id, target.id);
  await transferBookings(transaction, source.id, target.id);
  emitToMailbox(transaction, target.id, {topic: 'aliases'});
}

/** Resolves to `{teammate, target}`, where `target` is null when the mail is to be deleted. */
async function checkRemoval(
  db,
  caller,
  mailboxId,
  {transferToMailboxId, confirmAddress},
) {
  const {accountId} = caller;
  const teammate = await getTeammate(db, accountId, mailboxId);
  await assertOtherAdminExists(db, accountId, teammate.userId);
  assertNotCaller(caller, teammate);
  if (transferToMailboxId) {
    return {
      teammate,
      target: await getTeammate(db, accountId, transferToMailboxId),
    };
  }
  if (confirmAddress !== teammate.address) {
    throw new InvalidInputError(
      'confirmation_mismatch',
      `confirmAddress is not the address of mailbox ${mailboxId}`,
      {field: 'confirmAddress'},
    );
  }
  return {teammate, target: null};
}

async function deleteTeammate(transaction, teammate, target) {
  if (target) {
    await transferMailbox(transaction, teammate, target);
  }
  await releaseMail(transaction, teammate.id, target?.id ?? null);
  await revokeUserSessions(transaction, teammate.userId);
  await runWithGuestNotices(transaction, [teammate.id], () =>
    deleteUser(transaction.db, teammate.userId),
  );
}

function runRemoval(context, caller, mailboxId, options) {
  const {accountId} = caller;

  return runInTransaction(context, async transaction => {
    await lockAccount(transaction.db, accountId);
    const {teammate, target} = await checkRemoval(
      transaction.db,
      caller,
      mailboxId,
      options,
    );
    await lockMailboxes(
      transaction.db,
      target ? [teammate.id, target.id] : [teammate.id],
    );
    await deleteTeammate(transaction, teammate, target);
    emitAccountChange(transaction, accountId);
    emitToAccount(transaction, accountId, {topic: 'calendar'});
  });
}

/** A delivery writes its files before it takes the mailbox lock, so the two can deadlock. */
export function removeTeammate(context, caller, mailboxId, options) {
  return retryOnDeadlock(() => runRemoval(context, caller, mailboxId, options));
}
