import {NotFoundError} from '../../errors.js';
import {signId, verifySignedId} from '../../secrets.js';
import {
  findBooking,
  listThreadBookings,
  listUpcomingBookings,
} from './queries.js';

const TOKEN_PURPOSE = 'booking';

/** Whoever has this path can change the booking, so it goes only to the guest. */
export function getManagePath(config, {id}) {
  return `/booked/${signId(config, TOKEN_PURPOSE, id)}`;
}

export function getManageUrl(config, booking) {
  return config.publicUrl + getManagePath(config, booking);
}

export async function getBookingByToken({config, db}, token) {
  const id = verifySignedId(config, TOKEN_PURPOSE, token);
  const booking = id && (await findBooking(db, {id}));
  if (!booking) {
    throw new NotFoundError('Booking', 'with that token');
  }
  return booking;
}

export function isChangeable({clock}, {status, start}) {
  return status === 'confirmed' && start > clock.getCurrentTime();
}

function pickSharedFields({
  id,
  guestName,
  guestEmail,
  note,
  start,
  end,
  status,
}) {
  return {id, guestName, guestEmail, note, start, end, status};
}

export function serializeForGuest(config, booking) {
  return {
    ...pickSharedFields(booking),
    manageUrl: getManageUrl(config, booking),
  };
}

/** The confirmed bookings that have not ended, or with `threadId` all that were made from that conversation. */
export async function listBookings({db, clock}, mailboxId, {threadId}) {
  const bookings = await (threadId
    ? listThreadBookings(db, mailboxId, threadId)
    : listUpcomingBookings(db, [mailboxId], clock.getCurrentTime()));
  return bookings.map(({bookingPageId, eventId, ...booking}) => ({
    ...pickSharedFields(booking),
    bookingPageId,
    eventId,
  }));
}
