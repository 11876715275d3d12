import {NotFoundError} from '../../errors.js';
import {isSameTime} from '../../recurrence/wallTime.js';
import {findEvent} from '../calendar/index.js';
import {getStoredComponent, isApplicable, isOlder} from './mergeInvitation.js';
import {parseInvitation} from './parseInvitation.js';
import {findInvitation, listAuthenticatedInvitations} from './queries.js';

/** A year of weekly changes to one event. Each holds its calendar part in memory. */
const MAX_RELATED_INVITATION_COUNT = 50;

function isNewer(other, {sequence, receivedAt}) {
  return (
    other.sequence > sequence ||
    (other.sequence === sequence && other.receivedAt > receivedAt)
  );
}

/** `outdated` when a later version is known, `unconfirmed` while a change waits for the user, else `current`. */
function getStatus(invitation, storedEvent, relatedInvitations) {
  const isSuperseded = relatedInvitations.some(
    other =>
      (isSameTime(other.recurrenceId, invitation.recurrenceId) &&
        isNewer(other, invitation)) ||
      (!other.recurrenceId && other.sequence > invitation.sequence),
  );
  if (isSuperseded || (storedEvent && isOlder(invitation, storedEvent))) {
    return 'outdated';
  }
  return storedEvent &&
    !invitation.isApplied &&
    isApplicable(invitation, storedEvent)
    ? 'unconfirmed'
    : 'current';
}

/** Resolves to a message's invitation, with how it relates to `calendar` and what its reader can do. */
export async function loadInvitation(db, calendar, messageId, timeZone) {
  const mailboxId = calendar.ownerMailboxId;
  const row = await findInvitation(db, mailboxId, messageId);
  const content = row && (await parseInvitation(row.ics, timeZone));
  if (!content) {
    throw new NotFoundError('Invitation of message', messageId);
  }
  const invitation = {...row, ...content};
  const {method, uid, isApplied} = invitation;
  const storedEvent = await findEvent(db, {calendarId: calendar.id, uid});
  const relatedInvitations = await listAuthenticatedInvitations(
    db,
    mailboxId,
    invitation,
    MAX_RELATED_INVITATION_COUNT,
  );
  const status = getStatus(invitation, storedEvent, relatedInvitations);
  const storedComponent =
    storedEvent && getStoredComponent(invitation, storedEvent);
  const canMerge = isApplicable(invitation, storedEvent);
  return {
    ...invitation,
    storedEvent,
    storedComponent,
    relatedInvitations,
    status,
    canRespond:
      canMerge &&
      method === 'REQUEST' &&
      status === 'current' &&
      !(storedComponent ?? invitation.event).isCanceled,
    canApply: canMerge && (storedEvent ? !isApplied : method === 'PUBLISH'),
  };
}
