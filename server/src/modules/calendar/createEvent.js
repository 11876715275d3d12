import {randomUUID} from 'node:crypto';
import {runInTransaction} from '../../db/runInTransaction.js';
import {getDefaultOccurrence} from '../../recurrence/occurrences.js';
import {applyRecurrence} from '../../recurrence/recurrenceFields.js';
import {lockOwnCalendar} from './calendars.js';
import {assignOrganizer, lockEditableCalendar} from './editContext.js';
import {mergeAttendees, parseTiming} from './eventChanges.js';
import {findEvent} from './eventQueries.js';
import {buildEvent, saveEvent} from './eventStore.js';
import {notifyAttendees} from './notifyAttendees.js';
import {serializeOccurrence} from './serializeOccurrence.js';

async function insertEvent(
  transaction,
  calendar,
  {recurrence, attendees, ...fields},
) {
  const singleEvent = buildEvent(calendar, {
    ...fields,
    ...parseTiming(fields),
    attendees: mergeAttendees(attendees, []),
  });
  const event = await assignOrganizer(
    transaction.db,
    calendar,
    applyRecurrence(singleEvent, recurrence),
  );
  await saveEvent(transaction, calendar, event);
  await notifyAttendees(transaction, calendar, {before: null, after: event});
  return event;
}

/** Resolves to the first occurrence. A repeated request with the same `uid` creates and sends nothing. */
export function createEvent(
  context,
  mailboxId,
  {calendarId, uid = randomUUID(), ...fields},
) {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const calendar = await (calendarId
      ? lockEditableCalendar(db, mailboxId, calendarId)
      : lockOwnCalendar(db, mailboxId));
    const event =
      (await findEvent(db, {calendarId: calendar.id, uid})) ??
      (await insertEvent(transaction, calendar, {...fields, uid}));
    return serializeOccurrence(getDefaultOccurrence(event), calendar.access);
  });
}
