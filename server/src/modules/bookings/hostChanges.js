import {InvalidInputError} from '../../errors.js';
import {isSameTime} from '../../recurrence/wallTime.js';
import {findHost, getHost, transferSlugs} from '../bookingPages/index.js';
import {findEvent} from '../calendar/index.js';
import {enqueueNotice} from '../systemMail/index.js';
import {formatBookingTime} from './guestEvent.js';
import {mailGuest} from './guestMail.js';
import {findBooking, listUpcomingBookings, updateBooking} from './queries.js';
import {scheduleBooking} from './reminders.js';

/** Resolves to the changed `booking`, and the `mailType` if the change concerns its guest. */
async function applyEventChange(transaction, booking, {before, after}) {
  if (!after) {
    return {
      mailType: 'cancelled',
      booking: await updateBooking(
        transaction.db,
        {id: booking.id},
        {status: 'cancelled'},
      ),
    };
  }
  if (
    !isSameTime(before.start, after.start) ||
    !isSameTime(before.end, after.end)
  ) {
    return {
      mailType: 'rescheduled',
      booking: await scheduleBooking(transaction, booking, after),
    };
  }
  return {
    mailType: before.location === after.location ? null : 'relocated',
    booking,
  };
}

/** Keeps a booking in step with its event, and tells the guest unless the meeting is over. */
export async function handleEventChange(transaction, {before, after}) {
  const {db, clock} = transaction;
  const storedBooking =
    before.source === 'booking' &&
    (await findBooking(db, {eventId: before.id}));
  if (!storedBooking) {
    return;
  }
  if (after?.isAllDay) {
    throw new InvalidInputError(
      'booking_all_day',
      `Event ${before.id} has a booking and cannot be all-day`,
      {field: 'start'},
    );
  }
  const {mailType, booking} = await applyEventChange(
    transaction,
    storedBooking,
    {before, after},
  );
  const host = await findHost(db, booking.mailboxId);
  if (
    mailType &&
    host &&
    Math.max(before.end, booking.end) > clock.getCurrentTime()
  ) {
    await mailGuest(transaction, mailType, {
      host,
      booking,
      event: after ?? before,
    });
  }
}

/** Gives the upcoming bookings and the links of a mailbox to another. It follows `transferEvents`. */
export async function transferBookings(
  transaction,
  sourceMailboxId,
  targetMailboxId,
) {
  const {db, clock} = transaction;
  const host = await getHost(db, targetMailboxId);
  await transferSlugs(db, sourceMailboxId, targetMailboxId);
  for (const {id, eventId} of await listUpcomingBookings(
    db,
    [sourceMailboxId],
    clock.getCurrentTime(),
  )) {
    const booking = await updateBooking(db, {id}, {mailboxId: targetMailboxId});
    const event = await findEvent(db, {id: eventId});
    await mailGuest(transaction, 'transferred', {host, booking, event});
  }
}

/**
 * Runs `deleteMailboxes`, and tells the guests whose upcoming bookings it deleted. That mail is from the
 * system, since the host's address is gone. The caller holds the locks of `mailboxIds`.
 */
export async function runWithGuestNotices(
  {db, clock},
  mailboxIds,
  deleteMailboxes,
) {
  const bookings = await listUpcomingBookings(
    db,
    mailboxIds,
    clock.getCurrentTime(),
  );
  await deleteMailboxes();
  for (const booking of bookings) {
    if (!(await findBooking(db, {id: booking.id}))) {
      const {day, hours} = formatBookingTime(booking);
      await enqueueNotice(db, booking.guestEmail, {
        heading: `Canceled: Meeting with ${booking.hostName}`,
        paragraphs: [
          `Your meeting on ${day} (${hours}) is canceled, because its host’s mailbox was closed.`,
          'Please remove it from your calendar.',
        ],
      });
    }
  }
}
