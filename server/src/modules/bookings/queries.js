import {isAnyOf} from '../../db/expressions.js';

export function insertBooking(db, booking) {
  return db
    .insertInto('bookings')
    .values(booking)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** `columnValues` selects the booking, as in `{eventId}`. */
export function findBooking(db, columnValues) {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where(({and}) => and(columnValues))
    .executeTakeFirst();
}

/** Resolves to the changed booking, or to `undefined` if none matches `columnValues`. */
export function updateBooking(db, columnValues, fields) {
  return db
    .updateTable('bookings')
    .set(fields)
    .where(({and}) => and(columnValues))
    .returningAll()
    .executeTakeFirst();
}

function selectBookings(db, mailboxIds) {
  return db
    .selectFrom('bookings')
    .leftJoin('bookingPages', 'bookingPages.mailboxId', 'bookings.mailboxId')
    .innerJoin('mailboxes', 'mailboxes.id', 'bookings.mailboxId')
    .selectAll('bookings')
    .select([
      'bookingPages.id as bookingPageId',
      'mailboxes.displayName as hostName',
    ])
    .where(isAnyOf('bookings.mailboxId', mailboxIds))
    .orderBy('start');
}

export function listUpcomingBookings(db, mailboxIds, now) {
  return selectBookings(db, mailboxIds)
    .where('status', '=', 'confirmed')
    .where('end', '>', now)
    .execute();
}

export function listThreadBookings(db, mailboxId, threadId) {
  const messageIds = db
    .selectFrom('messages')
    .select('id')
    .where(({and}) => and({mailboxId, threadId}));
  return selectBookings(db, [mailboxId])
    .where('messageId', 'in', messageIds)
    .execute();
}
