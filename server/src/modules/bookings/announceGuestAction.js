import {RateLimitError} from '../../errors.js';
import {formatShortTime} from '../../text/formatShortTime.js';
import {createNotification} from '../notifications/index.js';
import {mailGuest} from './guestMail.js';

const PUSH_VERBS = {
  booked: 'booked',
  rescheduled: 'moved',
  cancelled: 'canceled',
};

async function notifyHost(transaction, action, {booking, event}) {
  const {id, mailboxId, guestName, guestEmail, start, end} = booking;
  const target =
    action === 'cancelled'
      ? {contactAddress: guestEmail, contactName: guestName}
      : {eventId: event.id};
  await createNotification(
    transaction,
    mailboxId,
    {
      kind: 'booking',
      refId: id,
      details: {...target, action, contactName: guestName, start, end},
    },
    {
      title: `${guestName} ${PUSH_VERBS[action]} a meeting`,
      body: formatShortTime(start, event.timeZone),
      target,
    },
  );
}

/** Tells both sides that the guest `booked`, `rescheduled` or `cancelled`. */
export async function announceGuestAction(transaction, action, meeting) {
  try {
    await mailGuest(transaction, action, meeting);
  } catch (error) {
    // The text of the daily limit is worded for the host.
    throw error instanceof RateLimitError
      ? new RateLimitError('booking_unavailable', error.message)
      : error;
  }
  await notifyHost(transaction, action, meeting);
}
