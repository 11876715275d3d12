import {DAY_MS} from '@firmpost/common/units';
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {MINUTES_PER_DAY, getLastDay, listEventsOnDay} from '../../utils/events';

export const HOURS = Array.from({length: 24}, (_, hour) => hour);
export const HOUR_HEIGHT = 64;
export const GUTTER_WIDTH = 48;

/** A shorter event is drawn this long, so that its title fits. */
const MIN_DRAWN_MINUTES = 25;

/** By the clock and not by elapsed time, so that the day of a clock change matches its hour labels. */
export function getMinuteOfDay(date) {
  return date.getHours() * 60 + date.getMinutes();
}

export function getMinuteOffset(minute) {
  return (minute / 60) * HOUR_HEIGHT;
}

function isDrawnAsBar({isAllDay, interval: {start, end}}) {
  return isAllDay || end - start >= DAY_MS;
}

/** Adds `lane` and `laneCount` to `{start, end}` items, so that overlapping ones sit side by side. */
function assignLanes(items) {
  const groups = [];
  for (const item of items.sort(
    (first, second) => first.start - second.start || second.end - first.end,
  )) {
    if (!groups.at(-1)?.laneEnds.some(end => end > item.start)) {
      groups.push({laneEnds: [], items: []});
    }
    const group = groups.at(-1);
    const freeLane = group.laneEnds.findIndex(end => end <= item.start);
    const lane = freeLane === -1 ? group.laneEnds.length : freeLane;
    group.laneEnds[lane] = item.end;
    group.items.push({...item, lane});
  }
  return groups.flatMap(group =>
    group.items.map(item => ({...item, laneCount: group.laneEnds.length})),
  );
}

/** The `{event, start, end, lane, laneCount}` of the blocks in one day's column, in minutes. */
export function layOutBlocks(events, day) {
  const items = listEventsOnDay(events, day)
    .filter(event => !isDrawnAsBar(event))
    .map(event => {
      const {start, end} = event.interval;
      const startMinute = Math.min(
        start < day ? 0 : getMinuteOfDay(start),
        MINUTES_PER_DAY - MIN_DRAWN_MINUTES,
      );
      const endMinute =
        end < addDays(day, 1) ? getMinuteOfDay(end) : MINUTES_PER_DAY;
      return {
        event,
        start: startMinute,
        end: Math.max(endMinute, startMinute + MIN_DRAWN_MINUTES),
      };
    });
  return assignLanes(items);
}

/** The same for the bars of all-day and multi-day events, in indexes of `days`. */
export function layOutBars(events, days) {
  const items = events.filter(isDrawnAsBar).map(event => ({
    event,
    start: Math.max(differenceInCalendarDays(event.interval.start, days[0]), 0),
    end: Math.min(
      differenceInCalendarDays(getLastDay(event), days[0]) + 1,
      days.length,
    ),
  }));
  return assignLanes(items.filter(({start, end}) => start < end));
}
