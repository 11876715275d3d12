import {runInTransaction} from '../../db/runInTransaction.js';
import {ConflictError} from '../../errors.js';
import {setOverride, updateComponents} from '../../recurrence/occurrences.js';
import {getMailbox} from '../mailboxes/index.js';
import {lockOccurrence} from './editContext.js';
import {enqueueEventMail, getEventSender} from './eventMail.js';
import {saveEvent} from './eventStore.js';
import {getOccurrence} from './readEvents.js';

const RSVP_TEXTS = {
  accepted: {subjectPrefix: 'Accepted', action: 'is going'},
  tentative: {subjectPrefix: 'Tentatively accepted', action: 'might be going'},
  declined: {subjectPrefix: 'Declined', action: 'can’t go'},
};

export function setAttendeeRsvp({attendees}, {address, rsvp}) {
  return {
    attendees: attendees.map(attendee =>
      attendee.address === address ? {...attendee, rsvp} : attendee,
    ),
  };
}

/**
 * Stores the owner's RSVP to `event`, or to its occurrence `recurrenceId`, and mails it to the organizer
 * from the address that was invited. The caller holds the calendar lock.
 */
export async function saveRsvp(
  transaction,
  calendar,
  event,
  {rsvp, recurrenceId},
) {
  const {invitedAddress: address, organizer} = event;
  if (!address || !organizer) {
    throw new ConflictError(
      'invitation_not_answerable',
      `Event ${event.id} is not an invitation`,
    );
  }
  const getFields = component => ({
    rsvp,
    ...setAttendeeRsvp(component, {address, rsvp}),
  });
  const component = recurrenceId ? getOccurrence(event, recurrenceId) : event;
  await saveEvent(
    transaction,
    calendar,
    component.recurrenceId
      ? setOverride(event, {...component, ...getFields(component)})
      : updateComponents(event, getFields),
  );

  const {id: mailboxId, displayName: name} = await getMailbox(
    transaction.db,
    calendar.ownerMailboxId,
  );
  const {subjectPrefix, action} = RSVP_TEXTS[rsvp];
  // The owner may have added private notes to their copy.
  const reply = {
    ...component,
    attendees: [{address, name, rsvp}],
    location: '',
    notes: '',
    overrides: [],
  };
  await enqueueEventMail(
    transaction,
    await getEventSender(transaction.db, mailboxId, address),
    {
      method: 'REPLY',
      event: reply,
      to: [organizer],
      subjectPrefix,
      heading: `${name} ${action}.`,
    },
  );
}

export async function respondToEvent(context, mailboxId, eventId, response) {
  await runInTransaction(context, async transaction => {
    const {calendar, occurrence} = await lockOccurrence(
      transaction.db,
      mailboxId,
      eventId,
      response,
    );
    await saveRsvp(transaction, calendar, occurrence.series, response);
  });
}
