import {addDays} from 'date-fns/addDays';
import {addHours} from 'date-fns/addHours';
import {isSameDay} from 'date-fns/isSameDay';
import {nextMonday} from 'date-fns/nextMonday';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';

const MORNING_HOUR = 8;
const AFTERNOON_HOUR = 13;

const getTimeOnDay = (day, hour) => setHours(startOfDay(day), hour);

/** Returns the suggested times for "Send later" as `[{name, date}]`, each over an hour after `now`. */
export function getSuggestedSendTimes(now) {
  const tomorrow = addDays(now, 1);
  const monday = nextMonday(now);
  return [
    {name: 'thisMorning', date: getTimeOnDay(now, MORNING_HOUR)},
    {name: 'thisAfternoon', date: getTimeOnDay(now, AFTERNOON_HOUR)},
    {name: 'tomorrowMorning', date: getTimeOnDay(tomorrow, MORNING_HOUR)},
    {name: 'tomorrowAfternoon', date: getTimeOnDay(tomorrow, AFTERNOON_HOUR)},
    ...(isSameDay(monday, tomorrow)
      ? []
      : [{name: 'mondayMorning', date: getTimeOnDay(monday, MORNING_HOUR)}]),
  ].filter(({date}) => date > addHours(now, 1));
}
