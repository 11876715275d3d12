import {DAY_MS} from '@firmpost/common/units';
import {getSpan} from '../../recurrence/occurrences.js';
import {enqueueEventMail, getEventSender} from './eventMail.js';
import {canInvite} from './serializeOccurrence.js';

const MAIL_TYPES = {
  invited: {
    method: 'REQUEST',
    subjectPrefix: 'Invitation',
    action: 'invited you to this event',
  },
  updated: {
    method: 'REQUEST',
    subjectPrefix: 'Updated invitation',
    action: 'changed this event',
  },
  canceled: {
    method: 'CANCEL',
    subjectPrefix: 'Canceled',
    action: 'canceled your invitation to this event',
  },
};

function includesAddress(attendees, {address}) {
  return attendees.some(attendee => attendee.address === address);
}

/** Those of a series include the people who are invited to single occurrences. */
function listAttendees(event) {
  const components = event.recurrenceId ? [event] : [event, ...event.overrides];
  return [
    ...new Map(
      components
        .flatMap(({attendees}) => attendees)
        .map(attendee => [attendee.address, attendee]),
    ).values(),
  ];
}

/** A day's margin covers an all-day event in every zone. */
function isOver(event, now) {
  const {end} = event.recurrenceId ? event : getSpan(event);
  return end !== null && now - end > DAY_MS;
}

/**
 * Mails the attendees about a change from `before` to `after`. Both are events, or both are
 * occurrences. `before` is null for a creation, and `after` for a deletion. Past events send nothing.
 */
export async function notifyAttendees(transaction, calendar, {before, after}) {
  const versions = [after, before].filter(Boolean);
  const now = transaction.clock.getCurrentTime();
  if (
    !canInvite(versions[0]) ||
    versions.every(version => isOver(version, now))
  ) {
    return;
  }
  const {organizer} = versions[0];

  async function sendMail({method, subjectPrefix, action}, event, attendees) {
    const to = attendees.filter(({address}) => address !== organizer.address);
    if (to.length > 0) {
      await enqueueEventMail(
        transaction,
        await getEventSender(
          transaction.db,
          calendar.ownerMailboxId,
          organizer.address,
        ),
        {
          method,
          event,
          to,
          subjectPrefix,
          heading: `${organizer.name || organizer.address} ${action}.`,
        },
      );
    }
  }

  const wasInvited = attendee =>
    includesAddress(before?.attendees ?? [], attendee);
  if (after) {
    await sendMail(
      MAIL_TYPES.invited,
      after,
      after.attendees.filter(attendee => !wasInvited(attendee)),
    );
    await sendMail(
      MAIL_TYPES.updated,
      after,
      after.attendees.filter(wasInvited),
    );
  }
  if (before) {
    const remainingAttendees = after ? listAttendees(after) : [];
    const attendees = listAttendees(before).filter(
      attendee => !includesAddress(remainingAttendees, attendee),
    );
    const sequence = after?.sequence ?? before.sequence + 1;
    await sendMail(
      MAIL_TYPES.canceled,
      {...before, attendees, sequence, isCanceled: true, overrides: []},
      attendees,
    );
  }
}
