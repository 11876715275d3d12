import {runInTransaction} from '../../db/runInTransaction.js';
import {NotFoundError} from '../../errors.js';
import {emitToMailbox} from '../../liveEvents.js';
import {listAccountMailboxes} from '../mailboxes/index.js';
import {
  deleteShare,
  listShareRows,
  lockCalendar,
  upsertShare,
} from './calendarQueries.js';
import {getCalendar} from './calendars.js';

/** Lists every teammate. `access` is null for those who cannot see the calendar. */
export async function listShares({db}, {accountId, mailboxId}, calendarId) {
  await getCalendar(db, mailboxId, calendarId, 'owner');
  const shares = await listShareRows(db, calendarId);
  const mailboxes = await listAccountMailboxes(db, accountId);
  return mailboxes
    .filter(({id}) => id !== mailboxId)
    .map(({id, displayName, address}) => ({
      mailboxId: id,
      displayName,
      address,
      access: shares.find(share => share.mailboxId === id)?.access ?? null,
    }));
}

export function setShare(context, caller, calendarId, {mailboxId, access}) {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const shares = await listShares(transaction, caller, calendarId);
    const share = shares.find(candidate => candidate.mailboxId === mailboxId);
    if (!share) {
      throw new NotFoundError('Teammate', mailboxId);
    }
    await lockCalendar(db, calendarId);
    await (access
      ? upsertShare(db, {calendarId, mailboxId, access})
      : deleteShare(db, {calendarId, mailboxId}));
    for (const id of [caller.mailboxId, mailboxId]) {
      emitToMailbox(transaction, id, {topic: 'calendar'});
    }
    return {...share, access};
  });
}
