// These write events and send no mail. The caller holds the calendar lock.
import {randomUUID} from 'node:crypto';
import {emitCalendarChange} from './calendars.js';
import {deleteEventRow, upsertEvents} from './eventQueries.js';
import {scheduleReminder} from './reminders.js';

/** Completes `fields`, which have at least `title`, `start`, `end` and `timeZone`, to a new event. */
export function buildEvent(calendar, fields) {
  return {
    id: randomUUID(),
    calendarId: calendar.id,
    uid: randomUUID(),
    source: 'manual',
    location: '',
    notes: '',
    isAllDay: false,
    rrule: null,
    additionalStarts: [],
    excludedStarts: [],
    overrides: [],
    isFree: false,
    isCanceled: false,
    sequence: 0,
    isOrganizer: true,
    organizer: null,
    attendees: [],
    invitedAddress: null,
    rsvp: null,
    reminderMinutes: null,
    reminderAt: null,
    ...fields,
  };
}

/** Inserts or replaces `events`, and schedules their reminders. */
export async function saveEvents(transaction, calendar, events) {
  const scheduledEvents = [];
  for (const event of events) {
    scheduledEvents.push(await scheduleReminder(transaction, event));
  }
  await upsertEvents(transaction.db, scheduledEvents);
}

export async function saveEvent(transaction, calendar, event) {
  await saveEvents(transaction, calendar, [event]);
  await emitCalendarChange(transaction, calendar);
}

export async function removeEvent(transaction, calendar, event) {
  await deleteEventRow(transaction.db, event.id);
  await emitCalendarChange(transaction, calendar);
}
