import {boolean, object, string} from 'yup';
import {
  MAX_BUFFER_MINUTES,
  MAX_DAILY_WINDOW_COUNT,
  MAX_DAY_OFF_COUNT,
  MAX_DURATION_MINUTES,
  MAX_NOTE_LENGTH,
  MAX_NOTICE_HOURS,
  MAX_SLUG_LENGTH,
  MIN_DURATION_MINUTES,
} from '../limits/booking.js';
import {dateField, dateOrInstantField, timeZoneField} from './calendar.js';
import {
  createEmailField,
  createIdField,
  createIntegerField,
  createListField,
  createLowercaseField,
  createMultilineField,
  createNameField,
} from './fields.js';

export const SLUG_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const CLOCK_TIME_PATTERN = /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/;

export const DEFAULT_HOURS = {from: '09:00', to: '17:00'};

/** Returns the message key of the first rule that `windows` break, if any. */
export function findWindowError(windows) {
  const listSameDay = ({weekday}) =>
    windows.filter(other => other.weekday === weekday);
  const overlapsOther = window =>
    listSameDay(window).some(
      other =>
        other !== window && other.from < window.to && other.to > window.from,
    );

  if (windows.some(({from, to}) => from >= to)) {
    return 'validation.windowReversed';
  }
  if (
    windows.some(window => listSameDay(window).length > MAX_DAILY_WINDOW_COUNT)
  ) {
    return 'validation.tooManyWindows';
  }
  return windows.some(overlapsOther) ? 'validation.windowsOverlap' : undefined;
}

const clockTimeField = string()
  .required('validation.timeInvalid')
  .matches(CLOCK_TIME_PATTERN, 'validation.timeInvalid');

const windowSchema = object({
  weekday: createIntegerField(0, 6).required('validation.required'),
  from: clockTimeField,
  to: clockTimeField,
});

export const bookingPageSchema = object({
  slug: createLowercaseField()
    .max(MAX_SLUG_LENGTH, 'validation.slugInvalid')
    .matches(SLUG_PATTERN, 'validation.slugInvalid'),
  enabled: boolean().default(false),
  durationMin: createIntegerField(
    MIN_DURATION_MINUTES,
    MAX_DURATION_MINUTES,
    'validation.durationInvalid',
  ).default(30),
  bufferMin: createIntegerField(0, MAX_BUFFER_MINUTES).default(0),
  minNoticeHours: createIntegerField(0, MAX_NOTICE_HOURS).default(4),
  timezone: timeZoneField.default('UTC'),
  windows: createListField(
    windowSchema,
    7 * MAX_DAILY_WINDOW_COUNT,
    'validation.tooManyWindows',
  )
    .default(() =>
      [1, 2, 3, 4, 5].map(weekday => ({weekday, ...DEFAULT_HOURS})),
    )
    .test('rules', (windows, {createError}) => {
      const message = findWindowError(windows.filter(Boolean));
      return !message || createError({message});
    }),
  daysOff: createListField(
    dateField,
    MAX_DAY_OFF_COUNT,
    'validation.tooManyDaysOff',
  ).default([]),
});

export const slotRangeSchema = object({
  from: dateOrInstantField,
  to: dateOrInstantField,
});

/** `timeZone` is the guest's, in which their mail states the time. */
export const rescheduleSchema = object({
  start: dateOrInstantField.required('validation.timeInvalid'),
  timeZone: timeZoneField,
});

export const bookingSchema = rescheduleSchema.shape({
  guestName: createNameField('validation.guestNameRequired'),
  guestEmail: createEmailField(),
  note: createMultilineField()
    .max(MAX_NOTE_LENGTH, 'validation.noteTooLong')
    .default(''),
  proposal: string(),
  requestId: createIdField(),
});

export const bookingListSchema = object({threadId: createIdField()});
