// The API's `recurrence`, `{frequency, interval, weekdays, until, count, isCustom}`, and its RRULE.
import {DAY_MS, SECOND_MS} from '@firmpost/common/units';
import {InvalidInputError} from '../errors.js';
import {addMilliseconds} from '../time.js';
import {
  formatRule,
  formatUntil,
  isExpandable,
  parseRule,
  parseUntil,
  WEEKDAY_CODES,
} from './rules.js';
import {
  formatIsoDate,
  getClockZone,
  getTimeOfDayMs,
  getWallStart,
  toInstant,
  toWallTime,
} from './wallTime.js';

export function createRecurrenceError(code, message) {
  return new InvalidInputError(code, message, {field: 'recurrence'});
}

/** The last date on which an occurrence can start. */
function getUntilDate(event, untilText) {
  const wallTime = toWallTime(parseUntil(untilText), getClockZone(event));
  return formatIsoDate(
    addMilliseconds(wallTime, -getTimeOfDayMs(getWallStart(event))),
  );
}

/** `isCustom` marks a rule that says more than these fields, such as "the second Tuesday". */
export function describeRecurrence(event) {
  if (!event.rrule) {
    return null;
  }
  const {
    FREQ,
    INTERVAL = 1,
    COUNT,
    UNTIL,
    WKST,
    BYDAY,
    ...otherParts
  } = parseRule(event.rrule);
  const isOnStartWeekday =
    !BYDAY || BYDAY === WEEKDAY_CODES[getWallStart(event).getUTCDay()];
  const weekdayCodes =
    FREQ === 'WEEKLY' && !isOnStartWeekday ? BYDAY.split(',') : [];
  return {
    frequency: FREQ.toLowerCase(),
    interval: Number(INTERVAL),
    weekdays: weekdayCodes
      .map(code => WEEKDAY_CODES.indexOf(code.slice(-2)))
      .sort(),
    until: UNTIL && !COUNT ? getUntilDate(event, UNTIL) : null,
    count: COUNT ? Number(COUNT) : null,
    isCustom:
      Object.keys(otherParts).length > 0 ||
      (FREQ !== 'WEEKLY' && Boolean(BYDAY)),
  };
}

function getPatternParts(rrule, {frequency, interval, weekdays, isCustom}) {
  const {BYHOUR, BYMINUTE, BYSECOND, ...parts} = parseRule(rrule);
  if (isCustom && rrule) {
    return parts;
  }
  return {
    FREQ: frequency.toUpperCase(),
    INTERVAL: interval > 1 && interval,
    BYDAY:
      frequency === 'weekly' &&
      weekdays.map(weekday => WEEKDAY_CODES[weekday]).join(),
    WKST: parts.WKST,
  };
}

/** An event's own start is always an occurrence, so it moves forward to one of `weekdays`. */
function alignWithWeekdays(event, weekdays) {
  const wallStart = getWallStart(event);
  const dayCount = Math.min(
    ...weekdays.map(weekday => (weekday - wallStart.getUTCDay() + 7) % 7),
  );
  const start = toInstant(
    addMilliseconds(wallStart, dayCount * DAY_MS),
    getClockZone(event),
  );
  return {
    ...event,
    start,
    end: addMilliseconds(start, event.end - event.start),
  };
}

/** Returns the event with the rule for `recurrence`, which may be null. Throws if it cannot be expanded. */
export function applyRecurrence(originalEvent, recurrence) {
  if (!recurrence) {
    return {...originalEvent, rrule: null};
  }
  const {frequency, weekdays, count} = recurrence;
  const event =
    frequency === 'weekly' && weekdays.length > 0
      ? alignWithWeekdays(originalEvent, weekdays)
      : originalEvent;
  const until =
    recurrence.until &&
    toInstant(
      addMilliseconds(new Date(recurrence.until), DAY_MS - SECOND_MS),
      getClockZone(event),
    );
  if (until && until < event.start) {
    throw createRecurrenceError(
      'recurrence_end_invalid',
      'recurrence.until is before start',
    );
  }
  const rrule = formatRule({
    ...getPatternParts(event.rrule, recurrence),
    COUNT: count,
    UNTIL: until && formatUntil(until, event),
  });
  if (!isExpandable({...event, rrule})) {
    throw createRecurrenceError(
      'recurrence_invalid',
      `rrule ${rrule} cannot be expanded`,
    );
  }
  return {...event, rrule};
}
