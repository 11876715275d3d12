import {NotFoundError} from '../../errors.js';
import {writeCalendar} from '../../ical/writeCalendar.js';
import {getHost} from '../bookingPages/index.js';
import {findEvent} from '../calendar/index.js';
import {createGuestEvent} from './guestEvent.js';
import {getBookingByToken} from './readBookings.js';

const formatBasicTime = time => time.toISOString().replace(/[-:]|\.\d+/g, '');

/** The `{label, url}` of each way to add a guest's event to a calendar. */
export function listCalendarLinks({title, location, start, end}, managePath) {
  const googleQuery = new URLSearchParams({
    action: 'TEMPLATE',
    text: title,
    location,
    dates: [start, end].map(formatBasicTime).join('/'),
  });
  const outlookQuery = new URLSearchParams({
    rru: 'addevent',
    subject: title,
    location,
    startdt: start.toISOString(),
    enddt: end.toISOString(),
  });
  return [
    {
      label: 'Google',
      url: `https://calendar.google.com/calendar/render?${googleQuery}`,
    },
    // Outlook shows a plus sign in a query as it is.
    {
      label: 'Outlook',
      url: `https://outlook.live.com/calendar/0/action/compose?${String(outlookQuery).replaceAll('+', '%20')}`,
    },
    {label: 'Apple or other', url: `${managePath}/meeting.ics`},
  ];
}

export async function writeGuestCalendar(context, token) {
  const {config, db, clock} = context;
  const booking = await getBookingByToken(context, token);
  const host = await getHost(db, booking.mailboxId);
  const event = booking.eventId && (await findEvent(db, {id: booking.eventId}));
  if (!event) {
    throw new NotFoundError('Event of booking', booking.id);
  }
  const guestEvent = createGuestEvent(config, {host, booking, event});
  // RFC 5546 section 3.2.1: a published event has no attendees.
  return writeCalendar(
    {...guestEvent, attendees: []},
    {method: 'PUBLISH', now: clock.getCurrentTime()},
  );
}
