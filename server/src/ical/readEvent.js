import {
  ALL_DAY_REMINDER_HOUR,
  MAX_EVENT_LINE_LENGTH,
  MAX_EVENT_NOTES_LENGTH,
  MAX_REMINDER_MINUTES,
} from '@firmpost/common/limits/calendar';
import {getDefaultTiming, toOverride} from '../recurrence/occurrences.js';
import {getTimeOfDayMs} from '../recurrence/wallTime.js';
import {cleanLine, cleanText} from '../text/cleanText.js';
import {
  MAX_EXCEPTION_COUNT,
  readRecurrence,
  readTiming,
  toRecurrenceId,
} from './readTiming.js';
import {
  readKeyword,
  readParticipants,
  readText,
  readTimes,
} from './readValues.js';
import {UnreadableEventError} from './UnreadableEventError.js';

/** Exchange's limit on the recipients of one message. */
const MAX_ATTENDEE_COUNT = 500;

/** Leaves room for increments within a PostgreSQL integer. Some producers use a Unix time. */
const MAX_SEQUENCE = 2_100_000_000;

export function readSequence(component) {
  return Math.min(
    Math.max(parseInt(readText(component, 'sequence'), 10) || 0, 0),
    MAX_SEQUENCE,
  );
}

/** The first alarm that is relative to the start and within the limit. */
function readReminderMinutes(component, {isAllDay}) {
  const minuteCounts = component
    .getAllSubcomponents('valarm')
    .map(alarm => alarm.getFirstProperty('trigger'))
    .filter(
      trigger =>
        trigger?.type === 'duration' &&
        trigger.getParameter('related') !== 'END',
    )
    .map(
      trigger =>
        (isAllDay ? ALL_DAY_REMINDER_HOUR * 60 : 0) -
        Math.round(trigger.getFirstValue().toSeconds() / 60),
    );
  return (
    minuteCounts.find(count => count >= 0 && count <= MAX_REMINDER_MINUTES) ??
    null
  );
}

function readFields(component, zones) {
  const timing = readTiming(component, zones);
  const [organizer] = readParticipants(component, 'organizer');
  const attendeesByAddress = new Map(
    readParticipants(component, 'attendee').map(attendee => [
      attendee.address,
      attendee,
    ]),
  );
  return {
    ...timing,
    title: cleanLine(readText(component, 'summary'), MAX_EVENT_LINE_LENGTH),
    location: cleanLine(readText(component, 'location'), MAX_EVENT_LINE_LENGTH),
    notes: cleanText(
      readText(component, 'description'),
      MAX_EVENT_NOTES_LENGTH,
    ),
    isFree:
      readKeyword(component, 'transp') === 'TRANSPARENT' ||
      readKeyword(component, 'x-microsoft-cdo-busystatus') === 'FREE',
    isCanceled: readKeyword(component, 'status') === 'CANCELLED',
    organizer: organizer
      ? {address: organizer.address, name: organizer.name}
      : null,
    attendees: [...attendeesByAddress.values()].slice(0, MAX_ATTENDEE_COUNT),
    rsvp: null,
    reminderMinutes: readReminderMinutes(component, timing),
    sequence: readSequence(component),
  };
}

function readSeries(component, zones) {
  const fields = readFields(component, zones);
  return {
    ...fields,
    ...readRecurrence(component, fields, zones),
    isPartial: false,
  };
}

/** Someone invited to single occurrences gets no series. Theirs has only the overridden start. */
function createPartialSeries(component, zones) {
  const fields = readFields(component, zones);
  const [time] = readTimes(component, 'recurrence-id');
  const series = {
    ...fields,
    isAllDay:
      time.isDate || (fields.isAllDay && getTimeOfDayMs(time.wallTime) === 0),
  };
  return {
    ...series,
    ...getDefaultTiming(series, toRecurrenceId(time, series, zones)),
    rrule: null,
    additionalStarts: [],
    excludedStarts: [],
    sequence: 0,
    isPartial: true,
  };
}

/** Reads the VEVENTs of one UID: `master`, which may be missing, and those with a RECURRENCE-ID. */
export function readEvent({uid, master, exceptions}, zones) {
  if (
    exceptions.length > MAX_EXCEPTION_COUNT ||
    exceptions.some(component =>
      component.getFirstProperty('recurrence-id').getParameter('range'),
    )
  ) {
    throw new UnreadableEventError('recurrence_unsupported');
  }
  const series = master
    ? readSeries(master, zones)
    : createPartialSeries(exceptions[0], zones);
  const overridesByTime = new Map(
    exceptions.map(component => {
      const recurrenceId = toRecurrenceId(
        readTimes(component, 'recurrence-id')[0],
        series,
        zones,
      );
      return [
        recurrenceId.getTime(),
        toOverride({...readFields(component, zones), recurrenceId}),
      ];
    }),
  );
  return {...series, uid, overrides: [...overridesByTime.values()]};
}
