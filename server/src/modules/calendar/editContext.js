import {getMailbox} from '../mailboxes/index.js';
import {lockCalendar} from './calendarQueries.js';
import {getCalendar} from './calendars.js';
import {getEvent, getOccurrence} from './readEvents.js';

/** Access is checked under the lock, so that a share that has just ended allows no write. */
export async function lockEditableCalendar(db, mailboxId, calendarId) {
  await lockCalendar(db, calendarId);
  return getCalendar(db, mailboxId, calendarId, 'edit');
}

/** Resolves to `{calendar, occurrence, scope}`, where a scope that covers every occurrence is `all`. */
export async function lockOccurrence(
  db,
  mailboxId,
  eventId,
  {scope, recurrenceId},
) {
  const {calendarId} = await getEvent(db, eventId);
  const calendar = await lockEditableCalendar(db, mailboxId, calendarId);
  const event = await getEvent(db, eventId);
  const occurrence = getOccurrence(event, recurrenceId);
  const isWholeEvent =
    !occurrence.recurrenceId ||
    (scope === 'following' && occurrence.recurrenceId <= event.start);
  return {calendar, occurrence, scope: isWholeEvent ? 'all' : scope};
}

/** The calendar's owner becomes the organizer when an event first has attendees. */
export async function assignOrganizer(db, calendar, event) {
  if (
    event.organizer ||
    [event, ...event.overrides].every(({attendees}) => attendees.length === 0)
  ) {
    return event;
  }
  const {address, displayName} = await getMailbox(db, calendar.ownerMailboxId);
  return {...event, organizer: {address, name: displayName}};
}

/**
 * Calls each module's `handleEventChange(transaction, {calendar, before, after})` before a user's change is
 * written. `after` is null for a deletion.
 */
export async function reportEventChange(transaction, change) {
  for (const handleEventChange of transaction.eventChangeHandlers) {
    await handleEventChange(transaction, change);
  }
}
