import {BOOKING_HORIZON_DAY_COUNT} from '@firmpost/common/limits/booking';
import {DAY_MS} from '@firmpost/common/units';
import {addHours} from 'date-fns/addHours';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {subMinutes} from 'date-fns/subMinutes';
import {
  formatIsoDate,
  getStartOfDay,
  toInstant,
  toWallTime,
} from '../../recurrence/wallTime.js';
import {addMilliseconds} from '../../time.js';

/** The part of `[from, to)` in which a slot may start. Either bound can be undefined. */
export function getBookableRange({minNoticeHours}, now, {from, to} = {}) {
  const earliest = addHours(now, minNoticeHours);
  const latest = addMilliseconds(now, BOOKING_HORIZON_DAY_COUNT * DAY_MS);
  return {
    from: from > earliest ? from : earliest,
    to: to < latest ? to : latest,
  };
}

function listWallDays({from, to}, timeZone) {
  const days = [];
  const lastWallTime = toWallTime(to, timeZone);
  for (
    let day = getStartOfDay(toWallTime(from, timeZone));
    day <= lastWallTime;
    day = addMilliseconds(day, DAY_MS)
  ) {
    days.push(day);
  }
  return days;
}

function addClockTime(wallDay, clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return addMinutes(addHours(wallDay, hours), minutes);
}

function splitWindow({durationMin, timezone}, wallDay, window) {
  const wallFrom = addClockTime(wallDay, window.from);
  const wallTo = addClockTime(wallDay, window.to);
  const windowStart = toInstant(wallFrom, timezone);
  const slotCount = Math.floor(
    differenceInMinutes(toInstant(wallTo, timezone), windowStart) / durationMin,
  );
  const slots = Array.from({length: slotCount}, (_, index) => ({
    start: addMinutes(windowStart, index * durationMin),
    end: addMinutes(windowStart, (index + 1) * durationMin),
  }));
  // When a bound is a skipped or repeated time, some of these instants show a clock time outside the window.
  return slots.filter(({start, end}) =>
    [start, addMilliseconds(end, -1)]
      .map(instant => toWallTime(instant, timezone))
      .every(wallTime => wallTime >= wallFrom && wallTime < wallTo),
  );
}

function hasOverlap(first, second) {
  return first.start < second.end && first.end > second.start;
}

function removeBlockedSlots(slots, blockedIntervals) {
  const span = {start: slots[0]?.start, end: slots.at(-1)?.end};
  const nearbyIntervals = blockedIntervals.filter(interval =>
    hasOverlap(interval, span),
  );
  return slots.filter(
    slot => !nearbyIntervals.some(interval => hasOverlap(interval, slot)),
  );
}

/** The free `{start, end}` slots of `page` that start in `range`, in order. A slot may touch a buffer. */
export function computeSlots({page, busyTimes, now, range}) {
  const {from, to} = getBookableRange(page, now, range);

  const blockedIntervals = busyTimes.map(({start, end}) => ({
    start: subMinutes(start, page.bufferMin),
    end: addMinutes(end, page.bufferMin),
  }));

  return listWallDays({from, to}, page.timezone)
    .filter(day => !page.daysOff.includes(formatIsoDate(day)))
    .flatMap(day =>
      page.windows
        .filter(({weekday}) => weekday === day.getUTCDay())
        .flatMap(window =>
          removeBlockedSlots(splitWindow(page, day, window), blockedIntervals),
        ),
    )
    .filter(({start}) => start >= from && start < to)
    .sort((first, second) => first.start - second.start);
}
