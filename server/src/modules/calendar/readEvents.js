import {MAX_OCCURRENCE_COUNT} from '@firmpost/common/limits/calendar';
import {NotFoundError, TooLargeError} from '../../errors.js';
import {
  findOccurrence,
  getDefaultOccurrence,
  getInterval,
  listOccurrences,
} from '../../recurrence/occurrences.js';
import {padRange} from '../../recurrence/wallTime.js';
import {listVisibleCalendars} from './calendarQueries.js';
import {getCalendar} from './calendars.js';
import {findEvent, listEventsInRange} from './eventQueries.js';
import {serializeOccurrence} from './serializeOccurrence.js';

function assertWithinLimit(count) {
  if (count > MAX_OCCURRENCE_COUNT) {
    throw new TooLargeError(
      'too_many_occurrences',
      `The range holds more than ${MAX_OCCURRENCE_COUNT} occurrences`,
    );
  }
}

/** `range` is `{from, to, timeZone}`. The result is sorted by start. */
async function expandCalendars(db, calendarIds, range) {
  const occurrences = [];
  for (const calendarId of calendarIds) {
    const events = await listEventsInRange(
      db,
      calendarId,
      padRange(range),
      MAX_OCCURRENCE_COUNT + 1,
    );
    assertWithinLimit(events.length);
    for (const event of events) {
      occurrences.push(...listOccurrences(event, range));
      assertWithinLimit(occurrences.length);
    }
  }
  return occurrences.sort(
    (first, second) =>
      first.start - second.start || first.id.localeCompare(second.id),
  );
}

/** The occurrences in every calendar that the mailbox can see, without those that a teammate declined. */
export async function listEvents({db}, mailboxId, range) {
  const calendars = await listVisibleCalendars(db, mailboxId);
  const accessByCalendarId = new Map(
    calendars.map(({id, access}) => [id, access]),
  );
  const occurrences = await expandCalendars(
    db,
    accessByCalendarId.keys(),
    range,
  );
  return occurrences
    .filter(
      ({calendarId, rsvp}) =>
        rsvp !== 'declined' || accessByCalendarId.get(calendarId) === 'owner',
    )
    .map(occurrence =>
      serializeOccurrence(
        occurrence,
        accessByCalendarId.get(occurrence.calendarId),
      ),
    );
}

/**
 * The `{start, end, occurrence}` of whatever blocks time in `{from, to, timeZone}`. An all-day event
 * blocks its days in `timeZone`. Free and canceled events block nothing, nor do invitations that are
 * not accepted.
 */
export async function listBusyTimes({db}, calendarId, range) {
  const occurrences = await expandCalendars(db, [calendarId], range);
  return occurrences
    .filter(
      ({isFree, rsvp}) => !isFree && (rsvp === null || rsvp === 'accepted'),
    )
    .map(occurrence => ({
      ...getInterval(occurrence, range.timeZone),
      occurrence,
    }));
}

export async function getEvent(db, eventId) {
  const event = await findEvent(db, {id: eventId});
  if (!event) {
    throw new NotFoundError('Event', eventId);
  }
  return event;
}

/** With no `recurrenceId`, it is the event's first occurrence as the series defines it. */
export function getOccurrence(event, recurrenceId) {
  const occurrence = recurrenceId
    ? findOccurrence(event, new Date(recurrenceId))
    : getDefaultOccurrence(event);
  if (!occurrence || occurrence.isCanceled) {
    throw new NotFoundError('Occurrence of event', event.id);
  }
  return occurrence;
}

export async function readEvent({db}, mailboxId, eventId, recurrenceId) {
  const event = await getEvent(db, eventId);
  const {access} = await getCalendar(db, mailboxId, event.calendarId, 'view');
  return serializeOccurrence(getOccurrence(event, recurrenceId), access);
}
