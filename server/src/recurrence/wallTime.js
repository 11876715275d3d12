// A wall time is a Date whose UTC fields are what a clock in some zone shows. Arithmetic on it
// ignores offset changes, and nothing about it depends on the server's own zone.
import {tzOffset} from '@date-fns/tz';
import {DAY_MS, MINUTE_MS} from '@firmpost/common/units';
import {addMilliseconds} from '../time.js';

export function getOffsetMs(instant, timeZone) {
  // tzOffset keeps a formatter for each spelling, and a zone name is valid in any letter case.
  return Math.round(tzOffset(timeZone.toLowerCase(), instant) * MINUTE_MS);
}

export function toWallTime(instant, timeZone) {
  return addMilliseconds(instant, getOffsetMs(instant, timeZone));
}

/** A repeated or skipped time takes the offset from before the change (RFC 5545 section 3.3.5). */
export function toInstant(wallTime, timeZone) {
  const candidates = [-DAY_MS, DAY_MS].map(distanceMs =>
    addMilliseconds(
      wallTime,
      -getOffsetMs(addMilliseconds(wallTime, distanceMs), timeZone),
    ),
  );
  return (
    candidates.find(instant =>
      isSameTime(toWallTime(instant, timeZone), wallTime),
    ) ?? candidates[0]
  );
}

/** The zone in which the event's times are read. An all-day event holds its dates as UTC midnights. */
export function getClockZone({isAllDay, timeZone}) {
  return isAllDay ? 'UTC' : timeZone;
}

export function getWallStart(event) {
  return toWallTime(event.start, getClockZone(event));
}

export function getStartOfDay(wallTime) {
  return new Date(Math.floor(wallTime / DAY_MS) * DAY_MS);
}

export function getTimeOfDayMs(wallTime) {
  return wallTime - getStartOfDay(wallTime);
}

/** Also true when both are missing. */
export function isSameTime(first, second) {
  return first?.getTime() === second?.getTime();
}

export function formatIsoDate(wallTime) {
  return wallTime.toISOString().slice(0, 10);
}

/** Widens `{from, to}` by more than any zone's offset. */
export function padRange({from, to}) {
  return {
    from: addMilliseconds(from, -DAY_MS),
    to: addMilliseconds(to, DAY_MS),
  };
}
