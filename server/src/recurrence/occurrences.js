// An event is everything that shares one UID. Its rule and `additionalStarts`, less `excludedStarts`,
// give its recurrence ids: the original starts of its occurrences. An entry of `overrides` replaces
// the occurrence that has its `recurrenceId`. An occurrence has the event's fields, with its own
// values, and the event itself as `series`.
import {pickFields} from '../pickFields.js';
import {addMilliseconds} from '../time.js';
import {getRuleEnd, listRuleStarts} from './rules.js';
import {isSameTime, padRange, toInstant} from './wallTime.js';

const OVERRIDE_FIELDS = [
  'recurrenceId',
  'title',
  'location',
  'notes',
  'isAllDay',
  'start',
  'end',
  'isFree',
  'isCanceled',
  'attendees',
  'rsvp',
  'reminderMinutes',
  'sequence',
];

export function isRecurring({rrule, additionalStarts, overrides}) {
  return Boolean(rrule) || additionalStarts.length > 0 || overrides.length > 0;
}

function listRecurrenceIds(event, range) {
  const additionalStarts = event.additionalStarts.filter(
    start => start >= range.from && start <= range.to,
  );
  const times = new Set(
    [...listRuleStarts(event, range), ...additionalStarts].map(Number),
  );
  event.excludedStarts.forEach(start => times.delete(start.getTime()));
  return [...times].map(time => new Date(time));
}

export function hasRecurrenceId(event, recurrenceId) {
  return (
    listRecurrenceIds(event, {from: recurrenceId, to: recurrenceId}).length > 0
  );
}

/** The times that the occurrence `recurrenceId` has unless it is overridden. */
export function getDefaultTiming({isAllDay, start, end}, recurrenceId) {
  return {
    isAllDay,
    start: recurrenceId,
    end: addMilliseconds(recurrenceId, end - start),
  };
}

export function toOccurrence(event, override) {
  return {...event, ...override, series: event};
}

export function getDefaultOccurrence(event, start = event.start) {
  return toOccurrence(event, {
    ...getDefaultTiming(event, start),
    recurrenceId: isRecurring(event) ? start : null,
  });
}

/** Also finds a canceled occurrence. */
export function findOccurrence(event, recurrenceId) {
  const override = event.overrides.find(candidate =>
    isSameTime(candidate.recurrenceId, recurrenceId),
  );
  if (override) {
    return toOccurrence(event, override);
  }
  return hasRecurrenceId(event, recurrenceId)
    ? getDefaultOccurrence(event, recurrenceId)
    : undefined;
}

/** The instants between which an occurrence takes place for someone in `timeZone`. */
export function getInterval({isAllDay, start, end}, timeZone) {
  return isAllDay
    ? {start: toInstant(start, timeZone), end: toInstant(end, timeZone)}
    : {start, end};
}

/** The occurrences, other than canceled ones, that touch `[from, to)` for someone in `timeZone`. */
export function listOccurrences(event, {from, to, timeZone}) {
  const overriddenTimes = new Set(
    event.overrides.map(override => override.recurrenceId.getTime()),
  );
  const startRange = padRange({
    from: addMilliseconds(from, event.start - event.end),
    to,
  });
  const occurrences = [
    ...listRecurrenceIds(event, startRange)
      .filter(start => !overriddenTimes.has(start.getTime()))
      .map(start => getDefaultOccurrence(event, start)),
    ...event.overrides.map(override => toOccurrence(event, override)),
  ];
  return occurrences.filter(occurrence => {
    const {start, end} = getInterval(occurrence, timeZone);
    return (
      !occurrence.isCanceled && start < to && (end > from || start >= from)
    );
  });
}

/** A range that holds every occurrence. `end` is `null` for an endless series. */
export function getSpan(event) {
  const ruleEnd = event.rrule ? getRuleEnd(event) : event.start;
  const intervals = [
    ...[event.start, ruleEnd ?? event.start, ...event.additionalStarts].map(
      start => getDefaultTiming(event, start),
    ),
    ...event.overrides,
  ];
  return {
    start: new Date(Math.min(...intervals.map(interval => interval.start))),
    end:
      ruleEnd && new Date(Math.max(...intervals.map(interval => interval.end))),
  };
}

export function toOverride(occurrence) {
  return pickFields(occurrence, OVERRIDE_FIELDS);
}

export function removeOverride(event, recurrenceId) {
  return {
    ...event,
    overrides: event.overrides.filter(
      override => !isSameTime(override.recurrenceId, recurrenceId),
    ),
  };
}

export function setOverride(event, occurrence) {
  const {overrides} = removeOverride(event, occurrence.recurrenceId);
  return {...event, overrides: [...overrides, toOverride(occurrence)]};
}

/** Applies `getFields(component)` to the event and to each of its overrides. */
export function updateComponents(event, getFields) {
  return {
    ...event,
    ...getFields(event),
    overrides: event.overrides.map(override => ({
      ...override,
      ...getFields(override),
    })),
  };
}
