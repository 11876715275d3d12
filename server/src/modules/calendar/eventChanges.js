import {isDeepStrictEqual} from 'node:util';
import {SECOND_MS} from '@firmpost/common/units';
import {pickFields} from '../../pickFields.js';
import {describeRecurrence} from '../../recurrence/recurrenceFields.js';
import {canInvite} from './serializeOccurrence.js';

const SHARED_FIELDS = ['title', 'location', 'notes'];
const PERSONAL_FIELDS = ['isFree', 'reminderMinutes'];

/** iCalendar has no fractions of a second. */
export function parseTiming({isAllDay, start, end}) {
  const parseTime = text =>
    new Date(Math.floor(Date.parse(text) / SECOND_MS) * SECOND_MS);
  return {isAllDay, start: parseTime(start), end: parseTime(end)};
}

/** Removes repeated addresses. Those in `previousAttendees` keep their RSVP. */
export function mergeAttendees(attendees, previousAttendees) {
  const namesByAddress = new Map(
    attendees.map(({address, name}) => [address, name]),
  );
  return [...namesByAddress].map(
    ([address, name]) =>
      previousAttendees.find(attendee => attendee.address === address) ?? {
        address,
        name,
        rsvp: 'pending',
      },
  );
}

/** Only the organizer increments it (RFC 5546 section 2.1.4). */
export function incrementSequence(event) {
  return event.isOrganizer
    ? {
        sequence:
          Math.max(
            event.sequence,
            ...event.overrides.map(({sequence}) => sequence),
          ) + 1,
      }
    : {};
}

function selectIfChanged(value, previousValue) {
  return isDeepStrictEqual(value, previousValue) ? undefined : value;
}

function listAddresses(attendees) {
  return attendees.map(({address}) => address).sort();
}

/**
 * Compares an edited form with the occurrence that it showed, so that a change to a series leaves alone
 * what single occurrences had changed. `timing`, `recurrence` and `attendees` are `undefined` if unchanged.
 */
export function findChanges(occurrence, input) {
  const {series, isAllDay, start, end} = occurrence;
  const changedFields = [...SHARED_FIELDS, ...PERSONAL_FIELDS].filter(
    field => input[field] !== occurrence[field],
  );
  const timing = selectIfChanged(parseTiming(input), {isAllDay, start, end});
  const recurrence =
    series.source === 'manual'
      ? selectIfChanged(input.recurrence, describeRecurrence(series))
      : undefined;
  const addresses = canInvite(series)
    ? selectIfChanged(
        listAddresses(input.attendees),
        listAddresses(occurrence.attendees),
      )
    : undefined;
  const isRescheduled = timing !== undefined || recurrence !== undefined;
  const removesAttendee =
    addresses &&
    occurrence.attendees.some(({address}) => !addresses.includes(address));
  return {
    fields: {
      ...pickFields(input, changedFields),
      ...((isRescheduled || removesAttendee) && incrementSequence(series)),
    },
    timing,
    recurrence,
    timeZone: input.timeZone,
    attendees: addresses && input.attendees,
    resetsRsvps: canInvite(series) && timing !== undefined,
    affectsAttendees:
      isRescheduled ||
      Boolean(addresses) ||
      changedFields.some(field => SHARED_FIELDS.includes(field)),
  };
}

/** The new values, apart from times, for an event or one of its overrides. */
export function getChangedFields({attendees}, changes) {
  return {
    ...changes.fields,
    attendees: mergeAttendees(
      changes.attendees ?? attendees,
      changes.resetsRsvps ? [] : attendees,
    ),
  };
}
