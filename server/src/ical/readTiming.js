import {DAY_MS, SECOND_MS} from '@firmpost/common/units';
import {
  formatRule,
  formatUntil,
  isExpandable,
  parseRule,
} from '../recurrence/rules.js';
import {
  getStartOfDay,
  getTimeOfDayMs,
  getWallStart,
  toInstant,
} from '../recurrence/wallTime.js';
import {addMilliseconds} from '../time.js';
import {parseTime, readKeyword, readRuleText, readTimes} from './readValues.js';
import {UnreadableEventError} from './UnreadableEventError.js';

/** Of each kind, for one event: more than ten years of a daily series. They share one row. */
export const MAX_EXCEPTION_COUNT = 4000;

const LATEST_END = new Date('3000-01-01');

// `zones` is `{resolveZone, defaultZone}`. The default applies to floating times.
function getZone({zoneId, wallTime}, zones) {
  return zoneId ? zones.resolveZone(zoneId, wallTime) : zones.defaultZone;
}

function getNearestMidnight(time) {
  return getStartOfDay(addMilliseconds(time, DAY_MS / 2));
}

function readEndTime(component, startTime) {
  const durationSeconds =
    component.getFirstPropertyValue('duration')?.toSeconds() ?? 0;
  return (
    readTimes(component, 'dtend')[0] ?? {
      ...startTime,
      wallTime: addMilliseconds(
        startTime.wallTime,
        durationSeconds * SECOND_MS,
      ),
    }
  );
}

/** Returns `{isAllDay, start, end, timeZone}` by RFC 5545 section 3.6.1. */
export function readTiming(component, zones) {
  const [startTime] = readTimes(component, 'dtstart');
  if (!startTime) {
    throw new UnreadableEventError('date_invalid');
  }
  const endTime = readEndTime(component, startTime);
  const isAllDay =
    startTime.isDate ||
    readKeyword(component, 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const timeZone = isAllDay ? zones.defaultZone : getZone(startTime, zones);
  const [start, end] = [startTime, endTime].map(time =>
    isAllDay
      ? getNearestMidnight(time.wallTime)
      : toInstant(
          time.wallTime,
          getZone(time, {...zones, defaultZone: timeZone}),
        ),
  );
  if (end < start) {
    throw new UnreadableEventError('end_before_start');
  }
  if (Number.isNaN(end.getTime()) || end >= LATEST_END) {
    throw new UnreadableEventError('date_invalid');
  }
  return {
    isAllDay,
    timeZone,
    start,
    end: isAllDay && end <= start ? addMilliseconds(start, DAY_MS) : end,
  };
}

/** Reads an EXDATE, RDATE or RECURRENCE-ID, whose value type does not always match that of `series`. */
export function toRecurrenceId(time, series, zones) {
  if (series.isAllDay) {
    return getNearestMidnight(time.wallTime);
  }
  return time.isDate
    ? toInstant(
        addMilliseconds(time.wallTime, getTimeOfDayMs(getWallStart(series))),
        series.timeZone,
      )
    : toInstant(
        time.wallTime,
        getZone(time, {...zones, defaultZone: series.timeZone}),
      );
}

function readUntil(text, {isAllDay, timeZone}) {
  const {wallTime, isDate, zoneId} = parseTime(text);
  if (isAllDay) {
    // Some producers write the first or last second of the last local day, converted to UTC.
    return addMilliseconds(
      getNearestMidnight(wallTime),
      wallTime.getUTCSeconds() === 59 ? -DAY_MS : 0,
    );
  }
  return toInstant(
    addMilliseconds(wallTime, isDate ? DAY_MS - SECOND_MS : 0),
    zoneId ?? timeZone,
  );
}

/** Returns `{rrule, additionalStarts, excludedStarts}` for the event that has `timing`. */
export function readRecurrence(component, timing, zones) {
  const parts = parseRule(readRuleText(component));
  const until = parts.UNTIL && readUntil(parts.UNTIL, timing);
  const rrule =
    formatRule({
      ...parts,
      UNTIL: until < LATEST_END && formatUntil(until, timing),
    }) || null;
  const timeLists = ['rdate', 'exdate'].map(name => readTimes(component, name));
  if (
    component.hasProperty('exrule') ||
    component.getAllProperties('rrule').length > 1 ||
    timeLists.some(times => times.length > MAX_EXCEPTION_COUNT) ||
    (rrule && !isExpandable({...timing, rrule}))
  ) {
    throw new UnreadableEventError('recurrence_unsupported');
  }
  const [additionalStarts, excludedStarts] = timeLists.map(times =>
    times.map(time => toRecurrenceId(time, timing, zones)),
  );
  return {rrule, additionalStarts, excludedStarts};
}
