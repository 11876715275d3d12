import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {lockOwnCalendar, saveEvent, saveRsvp} from '../calendar/index.js';
import {loadInvitation} from './loadInvitation.js';
import {appliesAutomatically, mergeInvitation} from './mergeInvitation.js';
import {parseInvitation} from './parseInvitation.js';
import {markInvitationApplied} from './queries.js';

/** Changes to single occurrences that arrived before the series was in the calendar apply now. */
async function createEventWithUpdates(db, calendar, invitation) {
  let event = mergeInvitation(invitation, calendar);
  for (const row of invitation.relatedInvitations.filter(
    ({recurrenceId}) => recurrenceId,
  )) {
    const update = {
      ...row,
      ...(await parseInvitation(row.ics, event.timeZone)),
    };
    if (update.event && appliesAutomatically(update, event)) {
      event = mergeInvitation(update, calendar, event);
      await markInvitationApplied(db, update.messageId);
    }
  }
  await markInvitationApplied(db, invitation.messageId);
  return event;
}

/** Mails the RSVP, and adds the event to the calendar if this is the first one. */
export async function respondToInvitation(
  context,
  mailboxId,
  messageId,
  {rsvp, timeZone},
) {
  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    const calendar = await lockOwnCalendar(db, mailboxId);
    const invitation = await loadInvitation(db, calendar, messageId, timeZone);
    if (!invitation.canRespond) {
      throw new ConflictError(
        'invitation_not_answerable',
        `Invitation ${messageId} has method ${invitation.method} and status ${invitation.status}`,
      );
    }
    const event =
      invitation.storedEvent ??
      (await createEventWithUpdates(db, calendar, invitation));
    await saveRsvp(transaction, calendar, event, {
      rsvp,
      recurrenceId: invitation.recurrenceId,
    });
  });
}

/** Makes a change that did not apply by itself, at its reader's request. It sends no mail. */
export async function applyInvitation(context, mailboxId, messageId, timeZone) {
  await runInTransaction(context, async transaction => {
    const {db} = transaction;
    const calendar = await lockOwnCalendar(db, mailboxId);
    const invitation = await loadInvitation(db, calendar, messageId, timeZone);
    if (!invitation.canApply) {
      throw new ConflictError(
        'invitation_not_applicable',
        `Invitation ${messageId} is applied or does not fit the calendar`,
      );
    }
    await saveEvent(
      transaction,
      calendar,
      mergeInvitation(invitation, calendar, invitation.storedEvent),
    );
    await markInvitationApplied(db, messageId);
  });
}
