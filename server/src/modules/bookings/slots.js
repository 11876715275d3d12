import {SECOND_MS} from '@firmpost/common/units';
import {ConflictError, NotFoundError} from '../../errors.js';
import {isSameTime, padRange} from '../../recurrence/wallTime.js';
import {addMilliseconds} from '../../time.js';
import {getHost} from '../bookingPages/index.js';
import {getOwnCalendar, listBusyTimes} from '../calendar/index.js';
import {computeSlots, getBookableRange} from './computeSlots.js';

/** `ignoredEventId` is the event of a booking that is being moved, which does not block its own new time. */
export async function listSlots(
  context,
  {mailboxId, page, isBookable},
  {range, ignoredEventId} = {},
) {
  if (!isBookable) {
    throw new NotFoundError('Enabled booking page of mailbox', mailboxId, {
      code: 'booking_page_off',
    });
  }
  const now = context.clock.getCurrentTime();
  const bookableRange = getBookableRange(page, now, range);
  if (bookableRange.from >= bookableRange.to) {
    return [];
  }
  const calendar = await getOwnCalendar(context.db, mailboxId);
  // The padding is longer than any duration plus buffer.
  const busyTimes = await listBusyTimes(context, calendar.id, {
    ...padRange(bookableRange),
    timeZone: page.timezone,
  });
  return computeSlots({
    page,
    now,
    range,
    busyTimes: busyTimes.filter(
      ({occurrence}) => occurrence.id !== ignoredEventId,
    ),
  });
}

/** Throws `slot_taken` unless a slot starts at `start`. The caller holds the calendar lock. */
export async function getFreeSlot(transaction, host, start, ignoredEventId) {
  const range = {from: start, to: addMilliseconds(start, SECOND_MS)};
  const [slot] = await listSlots(transaction, host, {range, ignoredEventId});
  if (!isSameTime(slot?.start, start)) {
    throw new ConflictError(
      'slot_taken',
      `Mailbox ${host.mailboxId} has no free slot at ${start.toISOString()}`,
    );
  }
  return slot;
}

export async function listOwnSlots(context, mailboxId) {
  const host = await getHost(context.db, mailboxId);
  return host.isBookable ? listSlots(context, host) : [];
}

export async function listRescheduleSlots(context, booking) {
  const host = await getHost(context.db, booking.mailboxId);
  const slots = await listSlots(context, host, {
    ignoredEventId: booking.eventId,
  });
  return slots.filter(({start}) => !isSameTime(start, booking.start));
}
