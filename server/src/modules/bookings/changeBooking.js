import {ConflictError} from '../../errors.js';
import {isSameTime} from '../../recurrence/wallTime.js';
import {findEvent, removeEvent, saveEvent} from '../calendar/index.js';
import {announceGuestAction} from './announceGuestAction.js';
import {findBooking, updateBooking} from './queries.js';
import {getBookingByToken, isChangeable} from './readBookings.js';
import {scheduleBooking} from './reminders.js';
import {runWithHostLock} from './runWithHostLock.js';
import {getFreeSlot} from './slots.js';

/** Resolves to the result of `applyChange`, or to `undefined` for a booking that has started or is canceled. */
async function changeBooking(context, token, applyChange) {
  const {id, mailboxId} = await getBookingByToken(context, token);
  return runWithHostLock(context, mailboxId, async (transaction, locked) => {
    const booking = await findBooking(transaction.db, {id, mailboxId});
    if (!booking || !isChangeable(transaction, booking)) {
      return undefined;
    }
    const event = await findEvent(transaction.db, {id: booking.eventId});
    return applyChange(transaction, {...locked, booking, event});
  });
}

async function moveBooking(
  transaction,
  {host, calendar, booking, event},
  {start, timeZone = booking.guestTimeZone},
) {
  if (isSameTime(start, booking.start)) {
    return booking;
  }
  const slot = await getFreeSlot(transaction, host, start, event.id);
  const movedEvent = {...event, ...slot, sequence: event.sequence + 1};
  await saveEvent(transaction, calendar, movedEvent);
  await updateBooking(
    transaction.db,
    {id: booking.id},
    {guestTimeZone: timeZone},
  );
  const movedBooking = await scheduleBooking(transaction, booking, slot);
  await announceGuestAction(transaction, 'rescheduled', {
    host,
    booking: movedBooking,
    event: movedEvent,
  });
  return movedBooking;
}

export async function rescheduleBooking(context, token, {start, timeZone}) {
  const booking = await changeBooking(context, token, (transaction, meeting) =>
    moveBooking(transaction, meeting, {start: new Date(start), timeZone}),
  );
  if (!booking) {
    throw new ConflictError(
      'booking_not_changeable',
      'The booking has started or is canceled',
    );
  }
  return booking;
}

export async function cancelBooking(context, token) {
  await changeBooking(
    context,
    token,
    async (transaction, {host, calendar, booking: {id}, event}) => {
      const booking = await updateBooking(
        transaction.db,
        {id},
        {status: 'cancelled'},
      );
      await removeEvent(transaction, calendar, event);
      await announceGuestAction(transaction, 'cancelled', {
        host,
        booking,
        event,
      });
    },
  );
}
