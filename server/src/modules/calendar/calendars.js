import {ForbiddenError, NotFoundError} from '../../errors.js';
import {emitToMailbox} from '../../liveEvents.js';
import {listAccountMailboxes} from '../mailboxes/index.js';
import {
  findOwnCalendar,
  findVisibleCalendar,
  insertCalendar,
  listShareRows,
  listVisibleCalendars,
  lockCalendar,
} from './calendarQueries.js';

/** Everyone sees their own calendar in one color, which no teammate's has. */
const OWN_COLOR = 'blue';
const TEAMMATE_COLORS = ['orange', 'teal', 'purple', 'pink'];

const ACCESS_RANKS = {view: 1, edit: 2, owner: 3};

/** A mailbox's calendar is created on first use. */
export async function getOwnCalendar(db, mailboxId) {
  const calendar = await findOwnCalendar(db, mailboxId);
  if (calendar) {
    return calendar;
  }
  await insertCalendar(db, mailboxId, TEAMMATE_COLORS);
  return findOwnCalendar(db, mailboxId);
}

/** A transaction that also needs the mailbox lock takes that one first, as inbound mail does. */
export async function lockOwnCalendar(db, mailboxId) {
  const calendar = await getOwnCalendar(db, mailboxId);
  await lockCalendar(db, calendar.id);
  return calendar;
}

/** Throws 404 for a calendar that the mailbox cannot see, and 403 if it has less than `requiredAccess`. */
export async function getCalendar(db, mailboxId, calendarId, requiredAccess) {
  const calendar = await findVisibleCalendar(db, mailboxId, calendarId);
  if (!calendar) {
    throw new NotFoundError('Calendar', calendarId);
  }
  if (ACCESS_RANKS[calendar.access] < ACCESS_RANKS[requiredAccess]) {
    throw new ForbiddenError(
      requiredAccess === 'owner' ? 'calendar_not_owned' : 'calendar_read_only',
      `Mailbox ${mailboxId} has access ${calendar.access} to calendar ${calendarId}`,
    );
  }
  return calendar;
}

/** The caller's own calendar comes first. */
export async function listCalendars({db}, {accountId, mailboxId}) {
  const ownCalendar = await getOwnCalendar(db, mailboxId);
  const calendars = await listVisibleCalendars(db, mailboxId);
  const mailboxes = await listAccountMailboxes(db, accountId);
  return mailboxes
    .toSorted(
      (first, second) => (second.id === mailboxId) - (first.id === mailboxId),
    )
    .flatMap(({id, displayName, address}) =>
      calendars
        .filter(calendar => calendar.ownerMailboxId === id)
        .map(calendar => ({
          ...calendar,
          color: calendar.id === ownCalendar.id ? OWN_COLOR : calendar.color,
          ownerName: displayName,
          ownerAddress: address,
        })),
    );
}

/** Tells the devices of everyone who can see `calendar`, after the commit. */
export async function emitCalendarChange(context, calendar) {
  const shares = await listShareRows(context.db, calendar.id);
  for (const mailboxId of [
    calendar.ownerMailboxId,
    ...shares.map(share => share.mailboxId),
  ]) {
    emitToMailbox(context, mailboxId, {topic: 'calendar'});
  }
}
