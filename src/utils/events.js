import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** For an event that has a day but no time yet. */
export const DEFAULT_START_HOUR = 9;

export const MINUTES_PER_DAY = 24 * 60;

export function getOccurrenceKey({id, recurrenceId}) {
  return `${id} ${recurrenceId}`;
}

/** `YYYY-MM-DD` in the device's zone. */
export function formatIsoDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** `parseISO`, unlike `Date`, reads an all-day event's dates as local midnights. */
export function getInterval({start, end}) {
  return {start: parseISO(start), end: parseISO(end)};
}

/** A time on the last day that the event touches. One that ends at midnight does not touch the next day. */
export function getLastDay(event) {
  const {start, end} = getInterval(event);
  return new Date(Math.max(start, end - 1));
}

/** The results of `useEvents` that touch the day starting at `day`, all-day ones first. */
export function listEventsOnDay(events, day) {
  const nextDay = addDays(day, 1);
  return events
    .filter(
      ({interval: {start, end}}) =>
        start < nextDay && (end > day || start >= day),
    )
    .sort(
      (first, second) =>
        second.isAllDay - first.isAllDay ||
        first.interval.start - second.interval.start,
    );
}

/** The `{background, text}` pair of the event's calendar, or the one for bookings. */
export function getEventColors(theme, {source, calendar}) {
  return theme.calendarColors[
    source === 'booking' && calendar?.access === 'owner'
      ? 'green'
      : (calendar?.color ?? 'blue')
  ];
}
