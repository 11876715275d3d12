import {
  CALENDAR_FOOTER,
  writeCalendarHeader,
  writeEvent,
} from '../../ical/writeCalendar.js';
import {listEventsAfterUid, listTimeZones} from './eventQueries.js';

const PAGE_SIZE = 200;

/** Yields the calendar as the text of an .ics file, holding one page of events at a time. */
export async function* exportCalendar({db, clock}, calendarId) {
  const options = {now: clock.getCurrentTime()};
  yield writeCalendarHeader(await listTimeZones(db, calendarId), options);
  let events = await listEventsAfterUid(db, calendarId, '', PAGE_SIZE);
  while (events.length > 0) {
    yield events.map(event => writeEvent(event, options)).join('');
    events = await listEventsAfterUid(
      db,
      calendarId,
      events.at(-1).uid,
      PAGE_SIZE,
    );
  }
  yield CALENDAR_FOOTER;
}
