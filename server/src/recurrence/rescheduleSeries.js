import {DAY_MS} from '@firmpost/common/units';
import {addMilliseconds} from '../time.js';
import {getDefaultTiming, hasRecurrenceId} from './occurrences.js';
import {
  applyRecurrence,
  createRecurrenceError,
  describeRecurrence,
} from './recurrenceFields.js';
import {listRuleStarts} from './rules.js';
import {
  getClockZone,
  getStartOfDay,
  isSameTime,
  toInstant,
  toWallTime,
} from './wallTime.js';

const NO_EXCEPTIONS = {additionalStarts: [], excludedStarts: [], overrides: []};

/** Returns null when the resulting month lacks the day of `target`. */
function shiftByMonths(wallTime, source, target) {
  const monthCount =
    (wallTime.getUTCFullYear() - source.getUTCFullYear()) * 12 +
    wallTime.getUTCMonth() -
    source.getUTCMonth();
  const result = new Date(target);
  result.setUTCMonth(target.getUTCMonth() + monthCount);
  return result.getUTCDate() === target.getUTCDate() ? result : null;
}

/** `shiftTime` moves any recurrence id of the series as `timing` moves that of `occurrence`. */
function createShift({series, recurrenceId}, timing) {
  const sourceZone = getClockZone(series);
  const targetZone = getClockZone({...series, isAllDay: timing.isAllDay});
  const source = toWallTime(recurrenceId, sourceZone);
  const target = toWallTime(timing.start, targetZone);
  const dayCount = (getStartOfDay(target) - getStartOfDay(source)) / DAY_MS;
  const isByMonth =
    dayCount !== 0 && /FREQ=(MONTHLY|YEARLY)/.test(series.rrule);
  return {
    dayCount,
    shiftTime(time) {
      const wallTime = toWallTime(time, sourceZone);
      const shiftedTime = isByMonth
        ? shiftByMonths(wallTime, source, target)
        : addMilliseconds(wallTime, target - source);
      return shiftedTime && toInstant(shiftedTime, targetZone);
    },
  };
}

function shiftWeekdays(recurrence, dayCount) {
  return (
    recurrence && {
      ...recurrence,
      weekdays: recurrence.weekdays.map(
        weekday => (weekday + (dayCount % 7) + 7) % 7,
      ),
    }
  );
}

/** A month that lacks the new day is skipped, so the first start may come from a later occurrence. */
function findFirstStart(series, shiftTime) {
  const firstYear = {
    from: series.start,
    to: addMilliseconds(series.start, 366 * DAY_MS),
  };
  return listRuleStarts(series, firstYear).map(shiftTime).find(Boolean);
}

function shiftSeries(occurrence, timing, recurrence) {
  const {series} = occurrence;
  const {dayCount, shiftTime} = createShift(occurrence, timing);
  const newRecurrence =
    recurrence ?? shiftWeekdays(describeRecurrence(series), dayCount);
  if (newRecurrence?.isCustom && dayCount !== 0) {
    throw createRecurrenceError(
      'recurrence_custom',
      `rrule ${series.rrule} cannot move by ${dayCount} days`,
    );
  }
  const event = applyRecurrence(
    {
      ...series,
      ...getDefaultTiming(
        timing,
        findFirstStart(series, shiftTime) ?? timing.start,
      ),
      additionalStarts: series.additionalStarts.map(shiftTime).filter(Boolean),
      excludedStarts: series.excludedStarts.map(shiftTime).filter(Boolean),
    },
    newRecurrence,
  );
  const overrides = series.overrides.flatMap(override => {
    const recurrenceId = shiftTime(override.recurrenceId);
    if (!recurrenceId || !hasRecurrenceId(event, recurrenceId)) {
      return [];
    }
    const wasMoved = !isSameTime(override.start, override.recurrenceId);
    return {
      ...override,
      recurrenceId,
      ...(!wasMoved && getDefaultTiming(event, recurrenceId)),
    };
  });
  return {...event, overrides};
}

/** Gives the edited occurrence its default start back, so that it moves with its series. */
function resetOverrideStart({series, recurrenceId}) {
  const overrides = series.overrides.map(override =>
    isSameTime(override.recurrenceId, recurrenceId)
      ? {...override, start: recurrenceId}
      : override,
  );
  return {recurrenceId, series: {...series, overrides}};
}

/**
 * Returns the series of `occurrence`, changed so that this occurrence has `timing` and the series has
 * `recurrence`. Either is `undefined` when unchanged. A series keeps its zone and its exceptions.
 */
export function rescheduleSeries(occurrence, {timing, recurrence, timeZone}) {
  const {series, recurrenceId, isAllDay, start, end} = occurrence;
  if (timing === undefined && recurrence === undefined) {
    return series;
  }
  if (!recurrenceId || recurrence === null) {
    return applyRecurrence(
      {...series, ...NO_EXCEPTIONS, isAllDay, start, end, ...timing, timeZone},
      recurrence,
    );
  }
  return timing
    ? shiftSeries(resetOverrideStart(occurrence), timing, recurrence)
    : shiftSeries(
        occurrence,
        getDefaultTiming(series, recurrenceId),
        recurrence,
      );
}
