import {boolean, object, string} from 'yup';
import {MAX_NAME_LENGTH} from '../limits/accounts.js';
import {
  MAX_EVENT_LINE_LENGTH,
  MAX_EVENT_NOTES_LENGTH,
  MAX_EVENT_QUERY_DAY_COUNT,
  MAX_RECURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
  MAX_REMINDER_MINUTES,
} from '../limits/calendar.js';
import {MAX_RECIPIENT_COUNT} from '../limits/mail.js';
import {DAY_MS} from '../units.js';
import {
  createChoiceField,
  createIdField,
  createIntegerField,
  createListField,
  createLowercaseField,
  createMultilineField,
  createSingleLineField,
  isEmailAddress,
} from './fields.js';

export const CALENDAR_MIME_TYPES = ['text/calendar', 'application/ics'];
const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];
export const EVENT_SCOPES = ['this', 'following', 'all'];
export const RSVP_CHOICES = ['accepted', 'tentative', 'declined'];
export const SHARE_ACCESS_LEVELS = ['view', 'edit'];

const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const TIME_PATTERN = /^T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Whether `text` is `YYYY-MM-DD` and that day exists. `Date` alone reads 30 February as March. */
function isDate(text) {
  return (
    DATE_PATTERN.test(text) &&
    Boolean(new Date(text).toJSON()?.startsWith(text))
  );
}

/** The offset is required, since the server's zone would otherwise decide the instant. */
function isInstant(text) {
  return (
    isDate(text.slice(0, 10)) &&
    TIME_PATTERN.test(text.slice(10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

export const dateField = string()
  .required('validation.timeInvalid')
  .test('date', 'validation.timeInvalid', isDate);

export const timeZoneField = string().test(
  'timeZone',
  'validation.timeZoneInvalid',
  isTimeZone,
);

export const dateOrInstantField = string().test(
  'time',
  'validation.timeInvalid',
  text => typeof text !== 'string' || isDate(text) || isInstant(text),
);

const eventTimeField = string()
  .required('validation.timeInvalid')
  .test(
    'time',
    'validation.timeInvalid',
    (text, {parent}) =>
      !text || (parent.isAllDay ? isDate(text) : isInstant(text)),
  );

const lineField = createSingleLineField().max(
  MAX_EVENT_LINE_LENGTH,
  'validation.eventLineTooLong',
);

const attendeeSchema = object({
  address: createLowercaseField().test(
    'address',
    'validation.recipientInvalid',
    isEmailAddress,
  ),
  name: createSingleLineField()
    .max(MAX_NAME_LENGTH, 'validation.nameTooLong')
    .default(''),
});

const recurrenceSchema = object({
  frequency: createChoiceField(FREQUENCIES).required('validation.required'),
  interval: createIntegerField(
    1,
    MAX_RECURRENCE_INTERVAL,
    'validation.recurrenceIntervalInvalid',
  ).default(1),
  weekdays: createListField(
    createIntegerField(0, 6).required(),
    7,
    'validation.invalid',
  ).default([]),
  until: string()
    .nullable()
    .default(null)
    .test('date', 'validation.timeInvalid', text => !text || isDate(text)),
  count: createIntegerField(
    1,
    MAX_RECURRENCE_COUNT,
    'validation.recurrenceCountInvalid',
  )
    .nullable()
    .default(null)
    .test(
      'oneEnd',
      'validation.invalid',
      (count, {parent}) => !count || !parent.until,
    ),
  isCustom: boolean().default(false),
});

/** An all-day event has dates in place of instants, and its `end` is the day after its last. */
export const eventSchema = object({
  calendarId: createIdField().nullable(),
  title: lineField.required('validation.eventTitleRequired'),
  location: lineField.default(''),
  notes: createMultilineField()
    .max(MAX_EVENT_NOTES_LENGTH, 'validation.eventNotesTooLong')
    .default(''),
  isAllDay: boolean().default(false),
  start: eventTimeField,
  end: eventTimeField.test(
    'order',
    'validation.endBeforeStart',
    (end, {parent}) => {
      const durationMs = Date.parse(end) - Date.parse(parent.start);
      return (
        Number.isNaN(durationMs) || durationMs >= (parent.isAllDay ? DAY_MS : 0)
      );
    },
  ),
  recurrence: recurrenceSchema.nullable().default(null),
  attendees: createListField(
    attendeeSchema.transform(value =>
      typeof value === 'string' ? {address: value} : value,
    ),
    MAX_RECIPIENT_COUNT,
    'validation.tooManyAttendees',
  ).default([]),
  reminderMinutes: createIntegerField(0, MAX_REMINDER_MINUTES)
    .nullable()
    .default(null),
  isFree: boolean().default(false),
});

export const timeZoneSchema = object({
  timeZone: timeZoneField.default('UTC'),
});

export const occurrenceSchema = object({
  recurrenceId: dateOrInstantField.nullable(),
});

/** With a `recurrenceId` the default scope is that occurrence, the smallest change. */
export const eventScopeSchema = occurrenceSchema.shape({
  scope: createChoiceField(EVENT_SCOPES).when(
    'recurrenceId',
    ([recurrenceId], field) =>
      recurrenceId
        ? field.default('this')
        : field
            .default('all')
            .notOneOf(['this', 'following'], 'validation.invalid'),
  ),
});

export const eventCreationSchema = eventSchema
  .concat(timeZoneSchema)
  .shape({uid: createIdField()});

export const eventUpdateSchema = eventSchema
  .concat(timeZoneSchema)
  .concat(eventScopeSchema);

export const eventRangeSchema = timeZoneSchema.shape({
  from: dateOrInstantField.required('validation.required'),
  to: dateOrInstantField
    .required('validation.required')
    .test(
      'order',
      'validation.endBeforeStart',
      (to, {parent}) => !(Date.parse(to) < Date.parse(parent.from)),
    )
    .test(
      'length',
      'validation.eventRangeTooLong',
      (to, {parent}) =>
        !(
          Date.parse(to) - Date.parse(parent.from) >
          MAX_EVENT_QUERY_DAY_COUNT * DAY_MS
        ),
    ),
});

export const rsvpSchema = object({
  rsvp: createChoiceField(RSVP_CHOICES).required('validation.required'),
});

/** An `access` of null ends the share. */
export const calendarShareSchema = object({
  mailboxId: createIdField().required('validation.required'),
  access: createChoiceField(SHARE_ACCESS_LEVELS)
    .nullable()
    .defined('validation.required'),
});
