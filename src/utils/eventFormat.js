import {isSameDay} from 'date-fns/isSameDay';
import {isThisYear} from 'date-fns/isThisYear';
import {parseISO} from 'date-fns/parseISO';
import {setDay} from 'date-fns/setDay';
import {MINUTES_PER_DAY, getInterval, getLastDay} from './events';

/** Returns the formatters for events, given those of `createDateFormat`. */
export function createEventFormat(
  {formatDate, formatTime, formatDay, formatDayAndTime},
  t,
) {
  const formatRange = (start, end) => t('calendar.range', {start, end});

  function formatTitle({title}) {
    return title || t('calendar.noTitle');
  }

  function formatCalendarName({access, ownerName}) {
    return access === 'owner'
      ? t('calendar.layers.access.owner')
      : t('calendar.ownersCalendar', {name: ownerName});
  }

  function formatFullDay(date) {
    return formatDate(date, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      ...(!isThisYear(date) && {year: 'numeric'}),
    });
  }

  /** `weekday` is 0 for Sunday, and `width` is `narrow`, `short` or `long`. */
  function formatWeekday(weekday, width) {
    return formatDate(setDay(new Date(), weekday), {weekday: width});
  }

  function formatHours({isAllDay, start, end}) {
    return isAllDay
      ? t('calendar.allDay')
      : formatRange(formatTime(start), formatTime(end));
  }

  function formatDayAndHours(event) {
    return t('common.dayAndTime', {
      day: formatDay(getInterval(event).start),
      time: formatHours(event),
    });
  }

  /** The days of an event, and its hours unless they are part of those. */
  function listTimeLines(event) {
    const {start, end} = getInterval(event);
    if (isSameDay(start, getLastDay(event))) {
      return [formatFullDay(start), formatHours(event)];
    }
    return event.isAllDay
      ? [
          formatRange(formatDay(start), formatDay(getLastDay(event))),
          formatHours(event),
        ]
      : [formatRange(formatDayAndTime(start), formatDayAndTime(end))];
  }

  function formatFrequency(recurrence) {
    return recurrence
      ? t(`calendar.recurrence.${recurrence.frequency}`, {
          count: recurrence.interval,
        })
      : t('calendar.recurrence.none');
  }

  function formatUntil(until) {
    return formatDate(parseISO(until), {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  function formatRecurrence(recurrence) {
    const {until, count} = recurrence;
    const frequency = formatFrequency(recurrence);
    const weekdays = recurrence.weekdays
      .map(weekday => formatWeekday(weekday, 'short'))
      .join(', ');
    return [
      weekdays
        ? t('calendar.recurrence.onWeekdays', {frequency, weekdays})
        : frequency,
      until && t('calendar.recurrence.until', {day: formatUntil(until)}),
      count && t('calendar.recurrence.count', {count}),
    ]
      .filter(Boolean)
      .join(', ');
  }

  function formatReminder({reminderMinutes, isAllDay}) {
    if (reminderMinutes === null) {
      return t('calendar.reminder.none');
    }
    if (
      reminderMinutes % MINUTES_PER_DAY === 0 &&
      (isAllDay || reminderMinutes > 0)
    ) {
      return t('calendar.reminder.days', {
        count: reminderMinutes / MINUTES_PER_DAY,
      });
    }
    return reminderMinutes > 0 && reminderMinutes % 60 === 0
      ? t('calendar.reminder.hours', {count: reminderMinutes / 60})
      : t('calendar.reminder.minutes', {count: reminderMinutes});
  }

  return {
    formatTitle,
    formatCalendarName,
    formatFullDay,
    formatWeekday,
    formatHours,
    formatDayAndHours,
    listTimeLines,
    formatFrequency,
    formatUntil,
    formatRecurrence,
    formatReminder,
  };
}
