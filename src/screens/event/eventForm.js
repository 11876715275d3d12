// The editor's values have the shape of the API's event, with the guest field's text as `typedAttendees`.
import {MAX_NAME_LENGTH} from '@firmpost/common/limits/accounts';
import {DEFAULT_REMINDER_MINUTES} from '@firmpost/common/limits/calendar';
import {eventSchema} from '@firmpost/common/schemas/calendar';
import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';
import {string} from 'yup';
import {
  DEFAULT_START_HOUR,
  formatIsoDate,
  getInterval,
  getLastDay,
} from '../../utils/events';
import {parseRecipients} from '../../utils/recipients';

export const eventFormSchema = eventSchema.shape({
  typedAttendees: string()
    .default('')
    .test('addresses', 'validation.emailInvalid', text =>
      parseRecipients(text).every(({address}) => isEmailAddress(address)),
    ),
});

function toTimedValues(start, end = addHours(start, 1)) {
  return {isAllDay: false, start: start.toISOString(), end: end.toISOString()};
}

function toAllDayValues(firstDay, lastDay) {
  return {
    isAllDay: true,
    start: formatIsoDate(firstDay),
    end: formatIsoDate(addDays(lastDay, 1)),
  };
}

/** The values for an existing `event`, or for a new one at `start`. */
export function getInitialValues({event, start}) {
  const defaults = {
    calendarId: null,
    title: '',
    location: '',
    notes: '',
    ...toTimedValues(new Date(start ?? event.start)),
    recurrence: null,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    isFree: false,
  };
  return {
    ...Object.fromEntries(
      Object.keys(defaults).map(name => [name, (event ?? defaults)[name]]),
    ),
    attendees: event?.canInvite ? event.attendees : [],
    typedAttendees: '',
  };
}

/** The event keeps its length. */
export function changeStart(values, date) {
  const {start, end} = getInterval(values);
  return {
    ...values,
    ...(values.isAllDay
      ? toAllDayValues(
          date,
          addDays(date, Math.max(differenceInCalendarDays(end, start) - 1, 0)),
        )
      : toTimedValues(
          date,
          end < start ? undefined : new Date(date.getTime() + (end - start)),
        )),
  };
}

/** For an all-day event, `date` is its last day. */
export function changeEnd(values, date) {
  const {start} = getInterval(values);
  return {
    ...values,
    ...(values.isAllDay
      ? toAllDayValues(start, date)
      : toTimedValues(start, date)),
  };
}

/** Switching back restores the times and reminder of `initialValues`, unless the date has changed. */
export function changeAllDay(values, isAllDay, initialValues) {
  const {start} = getInterval(values);
  const lastDay = startOfDay(getLastDay(values));
  if (
    isAllDay === initialValues.isAllDay &&
    differenceInCalendarDays(start, getInterval(initialValues).start) === 0
  ) {
    return {
      ...values,
      isAllDay,
      start: initialValues.start,
      end: initialValues.end,
      reminderMinutes: initialValues.reminderMinutes,
    };
  }
  return isAllDay
    ? {...values, ...toAllDayValues(start, lastDay), reminderMinutes: null}
    : {
        ...values,
        ...toTimedValues(
          setHours(start, DEFAULT_START_HOUR),
          setHours(lastDay, DEFAULT_START_HOUR + 1),
        ),
        reminderMinutes: DEFAULT_REMINDER_MINUTES,
      };
}

/** Adds the valid `recipients` as attendees, and leaves the rest as text to correct. */
export function addAttendees(
  values,
  recipients = parseRecipients(values.typedAttendees),
) {
  const attendeesByAddress = new Map(
    values.attendees.map(attendee => [attendee.address, attendee]),
  );
  const invalidAddresses = [];
  for (const {address, name} of recipients) {
    if (isEmailAddress(address)) {
      attendeesByAddress.set(
        address,
        attendeesByAddress.get(address) ?? {
          address,
          name: name.slice(0, MAX_NAME_LENGTH),
        },
      );
    } else {
      invalidAddresses.push(address);
    }
  }
  return {
    ...values,
    attendees: [...attendeesByAddress.values()],
    typedAttendees: invalidAddresses.join(', '),
  };
}

export function isRecurrenceUnchanged({values, initialValues}) {
  return (
    JSON.stringify(values.recurrence) ===
    JSON.stringify(initialValues.recurrence)
  );
}

/** Until the recurrence is edited, the server moves a series' weekdays along with its start. */
export function listSelectedWeekdays(form) {
  const {weekdays} = form.values.recurrence;
  const [weekday, initialWeekday] = [form.values, form.initialValues].map(
    values => getInterval(values).start.getDay(),
  );
  const dayCount = isRecurrenceUnchanged(form)
    ? weekday - initialWeekday + 7
    : 0;
  return weekdays.length > 0
    ? weekdays.map(day => (day + dayCount) % 7)
    : [weekday];
}
