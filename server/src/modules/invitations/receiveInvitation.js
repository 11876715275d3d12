import {CALENDAR_MIME_TYPES} from '@firmpost/common/schemas/calendar';
import {KIBIBYTE} from '@firmpost/common/units';
import {decodeCalendar} from '../../ical/readCalendar.js';
import {findEvent, lockOwnCalendar, saveEvent} from '../calendar/index.js';
import {appliesAutomatically, mergeInvitation} from './mergeInvitation.js';
import {parseInvitation} from './parseInvitation.js';
import {
  findInvitation,
  insertInvitation,
  markInvitationApplied,
} from './queries.js';

/** Fits a series with a hundred overrides. Anyone can send one, so it bounds the work of a delivery. */
const MAX_INVITATION_BYTES = 256 * KIBIBYTE;

/** Resolves to the parsed calendar part of a result of `parseMessage`, or to null. */
export async function extractInvitation({attachments}) {
  const part = attachments.find(
    ({mime, content}) =>
      CALENDAR_MIME_TYPES.includes(mime) &&
      content.length <= MAX_INVITATION_BYTES,
  );
  const ics = part && decodeCalendar(part.content);
  const invitation = ics && (await parseInvitation(ics, 'UTC'));
  return invitation ? {...invitation, ics} : null;
}

/**
 * Stores a result of `extractInvitation` with its message. It changes the calendar only when it is about an
 * event that is already there, comes from its authenticated organizer or attendee, and is not older.
 */
export async function receiveInvitation(
  transaction,
  message,
  {ics, uid, recurrenceId, sequence},
  {isAuthenticated},
) {
  const {db} = transaction;
  const {id: messageId, mailboxId} = message;
  await insertInvitation(db, {
    messageId,
    ics,
    uid,
    recurrenceId,
    sequence,
    isAuthenticated,
  });
  const calendar = await lockOwnCalendar(db, mailboxId);
  const storedEvent = await findEvent(db, {calendarId: calendar.id, uid});
  // Parsed again, since floating times are in the zone of the stored event.
  const content =
    storedEvent && (await parseInvitation(ics, storedEvent.timeZone));
  if (!content) {
    return;
  }
  const invitation = {
    ...(await findInvitation(db, mailboxId, messageId)),
    ...content,
  };
  if (appliesAutomatically(invitation, storedEvent)) {
    await saveEvent(
      transaction,
      calendar,
      mergeInvitation(invitation, calendar, storedEvent),
    );
    await markInvitationApplied(db, messageId);
  }
}
