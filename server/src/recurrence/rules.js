// RFC 5545 section 3.3.10. A stored rule's UNTIL is in UTC, or is a date if the event is all-day.
import {
  MAX_RECURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
} from '@firmpost/common/limits/calendar';
import {DAY_MS} from '@firmpost/common/units';
import {RRuleTemporal} from 'rrule-temporal';
import {getClockZone, getWallStart, padRange, toInstant} from './wallTime.js';

/** Each query expands a series this far back, to find the occurrences that are still running. */
const MAX_OCCURRENCE_DURATION_MS = 366 * DAY_MS;

/** By weekday index. */
export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const MAX_YEAR = 9999;
const POSITIVE_INTEGER_PATTERN = /^[1-9]\d*$/;
const LIST_PATTERN = /^[\w,+-]{1,200}$/;

/** These allow at most one occurrence a day, which bounds every expansion. */
const SUPPORTED_PARTS = {
  FREQ: /^(DAILY|WEEKLY|MONTHLY|YEARLY)$/,
  INTERVAL: POSITIVE_INTEGER_PATTERN,
  COUNT: POSITIVE_INTEGER_PATTERN,
  UNTIL: /^\d{8}(T\d{6}Z)?$/,
  WKST: /^[A-Z]{2}$/,
  BYDAY: LIST_PATTERN,
  BYMONTHDAY: LIST_PATTERN,
  BYYEARDAY: LIST_PATTERN,
  BYWEEKNO: LIST_PATTERN,
  BYMONTH: LIST_PATTERN,
  BYSETPOS: LIST_PATTERN,
  BYHOUR: /^\d+$/,
  BYMINUTE: /^\d+$/,
  BYSECOND: /^[0-5]?\d$/,
};

export function parseRule(rrule) {
  return Object.fromEntries(
    rrule?.split(';').map(part => part.split('=')) ?? [],
  );
}

/** Leaves out the parts that have no value. */
export function formatRule(parts) {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(part => part.join('='))
    .join(';');
}

function formatBasicTime(time) {
  return time.toISOString().slice(0, 19).replace(/[-:]/g, '');
}

export function formatUntil(time, {isAllDay}) {
  return isAllDay
    ? formatBasicTime(time).slice(0, 8)
    : `${formatBasicTime(time)}Z`;
}

export function parseUntil(text) {
  return new Date(
    text
      .replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3')
      .replace(/T(\d\d)(\d\d)/, 'T$1:$2:'),
  );
}

/** Works on wall times, so UNTIL, which is an instant, is left to the caller. */
function createExpander(parts, wallStart) {
  return new RRuleTemporal({
    rruleString: `DTSTART;TZID=UTC:${formatBasicTime(wallStart)}\nRRULE:${formatRule({...parts, UNTIL: null})}`,
    includeDtstart: true,
    // Combinations that the RFC forbids, such as BYWEEKNO in a monthly rule, are slow and can fail late.
    strict: true,
  });
}

/** The starts within `range`, both ends included, that the event's own start and its rule give. */
export function listRuleStarts(event, range) {
  const isInRange = start => start >= range.from && start <= range.to;
  if (!event.rrule) {
    return [event.start].filter(isInRange);
  }
  const parts = parseRule(event.rrule);
  const until = parts.UNTIL ? parseUntil(parts.UNTIL) : range.to;
  const wallStart = getWallStart(event);
  const {from, to} = padRange(range);
  const laterStarts = createExpander(parts, wallStart)
    .between(from, to, true)
    .map(time => new Date(time.epochMilliseconds))
    .filter(wallTime => wallTime > wallStart)
    .map(wallTime => toInstant(wallTime, getClockZone(event)))
    .filter(start => start <= until);
  return [event.start, ...laterStarts].filter(isInRange);
}

/** A time that no start of the rule is after, or `null` for an endless rule. */
export function getRuleEnd(event) {
  const parts = parseRule(event.rrule);
  if (parts.COUNT) {
    const lastTime = createExpander(parts, getWallStart(event)).all().at(-1);
    return toInstant(new Date(lastTime.epochMilliseconds), getClockZone(event));
  }
  return parts.UNTIL ? parseUntil(parts.UNTIL) : null;
}

/** Only a rule that passes is stored, so reading a calendar never meets one that fails. */
export function isExpandable(event) {
  const parts = parseRule(event.rrule);
  if (
    !Object.entries(parts).every(([name, value]) =>
      SUPPORTED_PARTS[name]?.test(value),
    ) ||
    parts.COUNT > MAX_RECURRENCE_COUNT ||
    parts.INTERVAL > MAX_RECURRENCE_INTERVAL ||
    event.end - event.start > MAX_OCCURRENCE_DURATION_MS
  ) {
    return false;
  }
  try {
    // The library throws at its iteration limit for a rule that never matches, such as 30 February.
    const wallStart = getWallStart(event);
    const nextTime = createExpander({...parts, COUNT: null}, wallStart).next(
      wallStart,
    );
    return (
      Boolean(nextTime) &&
      (getRuleEnd(event) ?? event.start).getUTCFullYear() <= MAX_YEAR
    );
  } catch {
    return false;
  }
}
