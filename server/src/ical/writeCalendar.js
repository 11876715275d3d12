// Components are built as jCal (RFC 7265), which ical.js escapes and folds.
import {ALL_DAY_REMINDER_HOUR} from '@firmpost/common/limits/calendar';
import ICAL from 'ical.js';
import {isRecurring, toOccurrence} from '../recurrence/occurrences.js';
import {formatIsoDate, toWallTime} from '../recurrence/wallTime.js';
import {PARTICIPATION_STATUSES} from './readValues.js';
import {writeTimeZone} from './writeTimeZone.js';

export const CALENDAR_FOOTER = 'END:VCALENDAR\r\n';

/** Only a series needs its zone. Other times are written in UTC, which every reader gets right. */
function getOutputZone(event) {
  return !event.isAllDay && isRecurring(event) ? event.timeZone : 'UTC';
}

function toTimeProperty(name, time, event) {
  if (event?.isAllDay) {
    return [name, {}, 'date', formatIsoDate(time)];
  }
  const timeZone = event ? getOutputZone(event) : 'UTC';
  const text = toWallTime(time, timeZone).toISOString().slice(0, 19);
  return timeZone === 'UTC'
    ? [name, {}, 'date-time', `${text}Z`]
    : [name, {tzid: timeZone}, 'date-time', text];
}

function toTextProperties(textsByName) {
  return Object.entries(textsByName)
    .filter(([, text]) => text)
    .map(([name, text]) => [name, {}, 'text', text]);
}

function toParticipantProperty(propertyName, {address, name, rsvp}) {
  const parameters = {
    ...(name && {cn: name}),
    ...(rsvp && {partstat: PARTICIPATION_STATUSES[rsvp]}),
    ...(rsvp === 'pending' && {rsvp: 'TRUE'}),
  };
  return [propertyName, parameters, 'cal-address', `mailto:${address}`];
}

function listRecurrenceProperties(event) {
  if (event.recurrenceId) {
    return [toTimeProperty('recurrence-id', event.recurrenceId, event.series)];
  }
  return [
    ...(event.rrule ? [ICAL.parse.property(`RRULE:${event.rrule}`)] : []),
    ...event.additionalStarts.map(start =>
      toTimeProperty('rdate', start, event),
    ),
    ...event.excludedStarts.map(start =>
      toTimeProperty('exdate', start, event),
    ),
  ];
}

function toAlarmComponent({title, isAllDay, reminderMinutes}) {
  const offsetMinutes =
    (isAllDay ? ALL_DAY_REMINDER_HOUR * 60 : 0) - reminderMinutes;
  const trigger = [
    'trigger',
    {},
    'duration',
    ICAL.Duration.fromSeconds(offsetMinutes * 60).toString(),
  ];
  return [
    'valarm',
    [
      ...toTextProperties({
        action: 'DISPLAY',
        description: title || 'Reminder',
      }),
      trigger,
    ],
    [],
  ];
}

function toEventComponent(event, {now, method}) {
  const properties = [
    ...toTextProperties({
      uid: event.uid,
      summary: event.title,
      location: event.location,
      description: event.notes,
    }),
    toTimeProperty('dtstamp', now),
    toTimeProperty('dtstart', event.start, event),
    toTimeProperty('dtend', event.end, event),
    ...listRecurrenceProperties(event),
    ['sequence', {}, 'integer', event.sequence],
    ...toTextProperties({
      status: event.isCanceled ? 'CANCELLED' : 'CONFIRMED',
      transp: event.isFree ? 'TRANSPARENT' : 'OPAQUE',
    }),
    ...(event.organizer
      ? [toParticipantProperty('organizer', event.organizer)]
      : []),
    ...event.attendees.map(attendee =>
      toParticipantProperty('attendee', attendee),
    ),
  ];
  // A reminder is personal, so it is exported but never mailed.
  const hasAlarm = !method && event.reminderMinutes !== null;
  return ['vevent', properties, hasAlarm ? [toAlarmComponent(event)] : []];
}

/** Writes an event with its overrides, or one occurrence of a series. `options` is `{now, method?}`. */
export function writeEvent(event, options) {
  const overrides = event.recurrenceId
    ? []
    : event.overrides.map(override => toOccurrence(event, override));
  return ICAL.stringify(
    [event, ...overrides].map(component =>
      toEventComponent(component, options),
    ),
  );
}

export function writeCalendarHeader(timeZones, {now, method}) {
  return [
    'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Firmpost//Calendar//EN\r\n',
    method ? `METHOD:${method}\r\n` : '',
    ...timeZones
      .filter(timeZone => timeZone !== 'UTC')
      .map(timeZone => writeTimeZone(timeZone, now)),
  ].join('');
}

/** Writes a scheduling message (RFC 5546) about one event or occurrence. */
export function writeCalendar(event, options) {
  return (
    writeCalendarHeader(
      isRecurring(event.series ?? event) ? [event.timeZone] : [],
      options,
    ) +
    writeEvent(event, options) +
    CALENDAR_FOOTER
  );
}
