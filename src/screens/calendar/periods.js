import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {isSameDay} from 'date-fns/isSameDay';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {DEFAULT_START_HOUR} from '../../utils/events';

const PERIODS = {
  day: {getStart: startOfDay, addCount: addDays},
  week: {getStart: startOfWeek, addCount: addWeeks},
  month: {getStart: startOfMonth, addCount: addMonths},
};

export const VIEWS = Object.keys(PERIODS);

export function addPeriods(view, day, count) {
  return PERIODS[view].addCount(day, count);
}

export function listPeriodDays(view, day, firstDayOfWeek) {
  const start = PERIODS[view].getStart(day, {weekStartsOn: firstDayOfWeek});
  return eachDayOfInterval({
    start,
    end: addDays(addPeriods(view, start, 1), -1),
  });
}

/** A new event starts at the next half hour today, and in the morning on any other day. */
export function getDefaultStart(day, now) {
  return isSameDay(day, now)
    ? roundToNearestMinutes(now, {nearestTo: 30, roundingMethod: 'ceil'})
    : setHours(day, DEFAULT_START_HOUR);
}
