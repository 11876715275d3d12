import {MAX_OCCURRENCE_COUNT} from '@firmpost/common/limits/calendar';
import {DAY_MS} from '@firmpost/common/units';
import {listOccurrences} from '../../recurrence/occurrences.js';
import {addMilliseconds} from '../../time.js';
import {getOwnCalendar} from './calendars.js';
import {listEventsMentioningAddress} from './eventQueries.js';
import {serializeOccurrence} from './serializeOccurrence.js';

/** On each side of now. It bounds the expansion of a series. */
const SEARCH_DISTANCE_MS = 180 * DAY_MS;

/**
 * The mailbox's events that `address` organizes or attends, as `{upcoming, past}`, each nearest first.
 * A series is listed once, by its next occurrence or else its last.
 */
export async function listMeetings({db, clock}, mailboxId, address) {
  const now = clock.getCurrentTime();
  const range = {
    from: addMilliseconds(now, -SEARCH_DISTANCE_MS),
    to: addMilliseconds(now, SEARCH_DISTANCE_MS),
    timeZone: 'UTC',
  };
  const calendar = await getOwnCalendar(db, mailboxId);
  const events = await listEventsMentioningAddress(
    db,
    calendar.id,
    {...range, address},
    MAX_OCCURRENCE_COUNT,
  );
  const isShared = ({organizer, attendees, rsvp}) =>
    rsvp !== 'declined' &&
    [organizer, ...attendees].some(person => person?.address === address);
  const compareStarts = (first, second) => first.start - second.start;
  const serializeMeeting = occurrence =>
    serializeOccurrence(occurrence, 'owner');

  const meetings = events
    .flatMap(event => {
      const occurrences = listOccurrences(event, range)
        .filter(isShared)
        .sort(compareStarts);
      return occurrences.find(({end}) => end > now) ?? occurrences.slice(-1);
    })
    .sort(compareStarts);
  return {
    upcoming: meetings.filter(({end}) => end > now).map(serializeMeeting),
    past: meetings
      .filter(({end}) => end <= now)
      .map(serializeMeeting)
      .reverse(),
  };
}
