import {DEFAULT_REMINDER_MINUTES} from '@firmpost/common/limits/calendar';
import {cleanLine, cleanText} from '../../text/cleanText.js';
import {getHostBySlug} from '../bookingPages/index.js';
import {buildEvent, saveEvent} from '../calendar/index.js';
import {cancelOpenFollowUp} from '../followUps/index.js';
import {findProposalMessage} from '../proposals/index.js';
import {announceGuestAction} from './announceGuestAction.js';
import {findBooking, insertBooking} from './queries.js';
import {scheduleBooking} from './reminders.js';
import {runWithHostLock} from './runWithHostLock.js';
import {getFreeSlot} from './slots.js';

function buildBookingEvent(
  {host, calendar},
  slot,
  {guestName, guestEmail, note},
) {
  return buildEvent(calendar, {
    ...slot,
    source: 'booking',
    title: `Meeting with ${guestName}`,
    notes: note,
    timeZone: host.page.timezone,
    organizer: {address: host.address, name: host.name},
    attendees: [{address: guestEmail, name: guestName, rsvp: 'accepted'}],
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
  });
}

async function bookSlot(transaction, {host, calendar}, input) {
  const {mailboxId, page} = host;
  const slot = await getFreeSlot(transaction, host, new Date(input.start));
  const guest = {
    guestName: cleanLine(input.guestName),
    guestEmail: input.guestEmail,
    note: cleanText(input.note),
  };
  const event = buildBookingEvent({host, calendar}, slot, guest);
  await saveEvent(transaction, calendar, event);

  const message = await findProposalMessage(
    transaction,
    mailboxId,
    input.proposal,
  );
  if (message) {
    await cancelOpenFollowUp(transaction, message);
  }
  const booking = await insertBooking(transaction.db, {
    ...slot,
    ...guest,
    mailboxId,
    eventId: event.id,
    messageId: message?.id,
    requestId: input.requestId,
    guestTimeZone: input.timeZone ?? page.timezone,
    guestLocale: input.locale,
    status: 'confirmed',
    createdAt: transaction.clock.getCurrentTime(),
  });
  await scheduleBooking(transaction, booking, slot);
  await announceGuestAction(transaction, 'booked', {host, booking, event});
  return booking;
}

/** `input` is a result of `bookingSchema` and the guest's `locale`. Repeating a `requestId` books nothing more. */
export async function createBooking(context, slug, input) {
  const {mailboxId} = await getHostBySlug(context.db, slug);
  const {requestId} = input;
  return runWithHostLock(context, mailboxId, async (transaction, locked) => {
    const previousBooking =
      requestId &&
      (await findBooking(transaction.db, {
        mailboxId,
        requestId,
        start: new Date(input.start),
        status: 'confirmed',
      }));
    return previousBooking ?? bookSlot(transaction, locked, input);
  });
}
