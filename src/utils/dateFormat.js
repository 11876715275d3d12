import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';

const RELATIVE_DAY_KEYS = {
  '-1': 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

// Constructing an Intl formatter takes milliseconds on Android, too long for a list row.
const intlFormatters = new Map();

function getIntlFormatter(languageTag, options) {
  // A formatter keeps the zone in which it was made, so the UTC offset is part of its key.
  const key = JSON.stringify([
    languageTag,
    options,
    new Date().getTimezoneOffset(),
  ]);
  if (!intlFormatters.has(key)) {
    intlFormatters.set(key, new Intl.DateTimeFormat(languageTag, options));
  }
  return intlFormatters.get(key);
}

/** Returns formatters for the device's locale and zone. Each takes a Date or an ISO string. */
export function createDateFormat({languageTag, uses24HourClock}, t) {
  function formatDate(date, options) {
    return getIntlFormatter(languageTag, options).format(new Date(date));
  }

  function formatTime(date) {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    return formatDate(date, {hour: 'numeric', minute: '2-digit', hourCycle});
  }

  /** "Today", "Yesterday" or "Tue, Jan 12", with the year when it is not the current one. */
  function formatDay(date) {
    const relativeKey =
      RELATIVE_DAY_KEYS[differenceInCalendarDays(date, new Date())];
    if (relativeKey) {
      return t(relativeKey);
    }
    const extraField = isThisYear(date)
      ? {weekday: 'short'}
      : {year: 'numeric'};
    return formatDate(date, {month: 'short', day: 'numeric', ...extraField});
  }

  function formatDayAndTime(date) {
    return t('common.dayAndTime', {
      day: formatDay(date),
      time: formatTime(date),
    });
  }

  function formatTimeOrDay(date) {
    return isToday(date) ? formatTime(date) : formatDay(date);
  }

  return {formatDate, formatTime, formatDay, formatDayAndTime, formatTimeOrDay};
}
