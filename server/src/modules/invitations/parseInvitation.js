import {readCalendar} from '../../ical/readCalendar.js';

/** RFC 5546 section 1.4. A part with any other method stays an ordinary attachment. */
const SUPPORTED_METHODS = ['REQUEST', 'CANCEL', 'REPLY', 'PUBLISH'];

/**
 * Resolves to `{method, event, uid, recurrenceId, sequence}`, or to null unless `ics` is about exactly one
 * event. `recurrenceId` is set when it is about an occurrence and not the series.
 */
export async function parseInvitation(ics, timeZone) {
  const {
    method,
    events: [event],
  } = await readCalendar(ics, {timeZone, maxEventCount: 1});
  if (!event || !SUPPORTED_METHODS.includes(method)) {
    return null;
  }
  const {recurrenceId = null, sequence} = event.isPartial
    ? event.overrides[0]
    : event;
  return {
    method: method === 'REQUEST' && !event.organizer ? 'PUBLISH' : method,
    event,
    uid: event.uid,
    recurrenceId,
    sequence,
  };
}
