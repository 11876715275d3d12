import {runInTransaction} from '../../db/runInTransaction.js';
import {updateComponents} from '../../recurrence/occurrences.js';
import {listSenderIdentities} from '../mailboxes/index.js';
import {lockOwnCalendar} from './calendars.js';
import {listEventVersions} from './eventQueries.js';
import {buildEvent, saveEvents} from './eventStore.js';

/** Someone else's meeting never mails its attendees from here. It can be answered if one of `ownAddresses` is invited. */
function assignRole(event, ownAddresses) {
  const findOwnAttendee = ({attendees}) =>
    attendees.find(({address}) => ownAddresses.includes(address));
  const hasAttendees = [event, ...event.overrides].some(
    ({attendees}) => attendees.length > 0,
  );
  if (ownAddresses.includes(event.organizer?.address)) {
    return event;
  }
  if (!hasAttendees) {
    return {...event, organizer: null};
  }
  return {
    ...updateComponents(event, component => ({
      rsvp: findOwnAttendee(component)?.rsvp ?? null,
    })),
    isOrganizer: false,
    invitedAddress: findOwnAttendee(event)?.address ?? null,
  };
}

/**
 * Stores results of `readCalendar` in the mailbox's calendar, with no mail and no live event. An event that
 * is already there is replaced only by a higher sequence. Resolves to the number stored.
 */
export function importEvents(context, mailboxId, parsedEvents) {
  return runInTransaction(context, async transaction => {
    const {db} = transaction;
    const calendar = await lockOwnCalendar(db, mailboxId);
    const ownAddresses = (await listSenderIdentities(db, mailboxId)).map(
      ({address}) => address,
    );
    const versions = await listEventVersions(
      db,
      calendar.id,
      parsedEvents.map(({uid}) => uid),
    );
    const events = parsedEvents.flatMap(event => {
      const version = versions.find(({uid}) => uid === event.uid);
      const isNewer =
        !version ||
        (version.source === 'manual' && event.sequence > version.sequence);
      return isNewer
        ? buildEvent(calendar, {...version, ...assignRole(event, ownAddresses)})
        : [];
    });
    if (events.length > 0) {
      await saveEvents(transaction, calendar, events);
    }
    return events.length;
  });
}
