import {SECOND_MS} from '@firmpost/common/units';
import {addMilliseconds} from '../time.js';
import {getDefaultTiming} from './occurrences.js';
import {formatRule, formatUntil, listRuleStarts, parseRule} from './rules.js';

function filterExceptions(
  {additionalStarts, excludedStarts, overrides},
  isKept,
) {
  return {
    additionalStarts: additionalStarts.filter(isKept),
    excludedStarts: excludedStarts.filter(isKept),
    overrides: overrides.filter(override => isKept(override.recurrenceId)),
  };
}

function splitRule(event, recurrenceId) {
  if (!event.rrule) {
    return [null, null];
  }
  const parts = parseRule(event.rrule);
  const until = addMilliseconds(recurrenceId, -SECOND_MS);
  const remainingCount =
    parts.COUNT &&
    Math.max(
      parts.COUNT -
        listRuleStarts(event, {from: event.start, to: until}).length,
      1,
    );
  return [
    formatRule({...parts, COUNT: null, UNTIL: formatUntil(until, event)}),
    formatRule({...parts, COUNT: remainingCount}),
  ];
}

/** Returns two series: the occurrences before `recurrenceId`, and the rest. */
export function splitSeries(event, recurrenceId) {
  const [earlierRule, laterRule] = splitRule(event, recurrenceId);
  return [
    {
      ...event,
      ...filterExceptions(event, time => time < recurrenceId),
      rrule: earlierRule,
    },
    {
      ...event,
      ...filterExceptions(event, time => time >= recurrenceId),
      ...getDefaultTiming(event, recurrenceId),
      rrule: laterRule,
    },
  ];
}
