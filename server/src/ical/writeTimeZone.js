import {tzScan} from '@date-fns/tz';
import {DAY_MS, MINUTE_MS} from '@firmpost/common/units';
import {WEEKDAY_CODES} from '../recurrence/rules.js';
import {getOffsetMs} from '../recurrence/wallTime.js';
import {addMilliseconds} from '../time.js';

function formatOffset(minuteCount) {
  const clockTime = new Date(Math.abs(minuteCount) * MINUTE_MS)
    .toISOString()
    .slice(11, 16);
  return `${minuteCount < 0 ? '-' : '+'}${clockTime.replace(':', '')}`;
}

function formatYearlyRule(wallTime) {
  const isLastWeek =
    addMilliseconds(wallTime, 7 * DAY_MS).getUTCMonth() !==
    wallTime.getUTCMonth();
  const weekNumber = isLastWeek ? -1 : Math.ceil(wallTime.getUTCDate() / 7);
  return `RRULE:FREQ=YEARLY;BYMONTH=${wallTime.getUTCMonth() + 1};BYDAY=${weekNumber}${WEEKDAY_CODES[wallTime.getUTCDay()]}`;
}

function listObservanceLines({date, offset, change}) {
  const name = change > 0 ? 'DAYLIGHT' : 'STANDARD';
  const wallTime = addMilliseconds(date, (offset - change) * MINUTE_MS);
  return [
    `BEGIN:${name}`,
    `DTSTART:16010101T${wallTime.toISOString().slice(11, 13)}0000`,
    `TZOFFSETFROM:${formatOffset(offset - change)}`,
    `TZOFFSETTO:${formatOffset(offset)}`,
    ...(change === 0 ? [] : [formatYearlyRule(wallTime)]),
    `END:${name}`,
  ];
}

/** A VTIMEZONE with the zone's rules in the year of `now`, in the form that Outlook writes and reads. */
export function writeTimeZone(timeZone, now) {
  const [start, end] = [0, 1].map(
    yearCount => new Date(Date.UTC(now.getUTCFullYear() + yearCount, 0)),
  );
  const transitions = tzScan(timeZone, {start, end});
  const observances =
    transitions.length === 2
      ? transitions
      : [
          {
            date: end,
            offset: getOffsetMs(end, timeZone) / MINUTE_MS,
            change: 0,
          },
        ];
  return [
    'BEGIN:VTIMEZONE',
    `TZID:${timeZone}`,
    ...observances.flatMap(listObservanceLines),
    'END:VTIMEZONE',
    '',
  ].join('\r\n');
}
