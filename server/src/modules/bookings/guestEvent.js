import {getZoneCity} from '@firmpost/common/timeZones';
import {cleanLine} from '../../text/cleanText.js';
import {getManageUrl} from './readBookings.js';

/** Returns the `{day, hours}` of a booking as its guest reads them. */
export function formatBookingTime({
  start,
  end,
  guestTimeZone: timeZone,
  guestLocale,
}) {
  const [startText, endText] = [start, end].map(time =>
    time.toLocaleTimeString(guestLocale, {timeStyle: 'short', timeZone}),
  );
  return {
    day: start.toLocaleDateString(guestLocale, {dateStyle: 'full', timeZone}),
    hours: cleanLine(
      `${startText} – ${endText}, ${getZoneCity(timeZone)} time`,
    ),
  };
}

/** The guest's copy of `event`. The host's own title and notes are private. */
export function createGuestEvent(config, {host, booking, event}) {
  const isCanceled = booking.status === 'cancelled';
  return {
    ...event,
    title: `Meeting with ${host.name}`,
    notes: isCanceled
      ? ''
      : `Reschedule or cancel: ${getManageUrl(config, booking)}`,
    sequence: event.sequence + (isCanceled ? 1 : 0),
    isCanceled,
    isFree: false,
  };
}
