import {DAY_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {addMilliseconds} from '../../time.js';
import {findHost} from '../bookingPages/index.js';
import {findEvent} from '../calendar/index.js';
import {mailGuest} from './guestMail.js';
import {updateBooking} from './queries.js';
import {isChangeable} from './readBookings.js';

/** Sets the booking's times, and schedules its reminder unless it starts within a day. */
export async function scheduleBooking({db, clock}, {id}, {start, end}) {
  const reminderAt = addMilliseconds(start, -DAY_MS);
  const delayMs = reminderAt - clock.getCurrentTime();
  if (delayMs > 0) {
    await enqueueJob(
      db,
      'sendBookingReminder',
      {bookingId: id, reminderAt},
      {delayMs},
    );
  }
  return updateBooking(
    db,
    {id},
    {start, end, reminderAt: delayMs > 0 ? reminderAt : null},
  );
}

export async function sendBookingReminder(context, {bookingId, reminderAt}) {
  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    const booking = await updateBooking(
      db,
      {id: bookingId, reminderAt},
      {reminderAt: null},
    );
    const host = booking && (await findHost(db, booking.mailboxId));
    if (host && isChangeable(transaction, booking)) {
      const event = await findEvent(db, {id: booking.eventId});
      await mailGuest(transaction, 'reminder', {host, booking, event});
    }
  });
}
