import {DEFAULT_HOURS} from '@firmpost/common/schemas/booking';
import {lightFormat} from 'date-fns/lightFormat';

const END_OF_DAY = '24:00';

/** A Date that shows `HH:mm`, on a day when no zone changes its clocks. */
export function toPickerDate(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new Date(new Date().getFullYear(), 0, 5, hours, minutes);
}

/** `bound` is `from` or `to`. Midnight as `to` is the end of the day. */
export function changeWindowBound(window, bound, date) {
  const clockTime = lightFormat(date, 'HH:mm');
  return {
    ...window,
    [bound]: bound === 'to' && clockTime === '00:00' ? END_OF_DAY : clockTime,
  };
}

/** The usual hours for an empty day, and otherwise an hour that follows a break. */
export function createNextWindow(weekday, dayWindows) {
  if (dayWindows.length === 0) {
    return {weekday, ...DEFAULT_HOURS};
  }
  const lastHour = Math.max(
    ...dayWindows.map(({to}) => Number(to.slice(0, 2))),
  );
  const firstHour = Math.min(lastHour + 1, 23);
  const [from, to] = [firstHour, firstHour + 1].map(
    hour => `${String(hour).padStart(2, '0')}:00`,
  );
  return {weekday, from, to};
}

export function replaceDayWindows(windows, weekday, dayWindows) {
  return [
    ...windows.filter(window => window.weekday < weekday),
    ...dayWindows,
    ...windows.filter(window => window.weekday > weekday),
  ];
}
