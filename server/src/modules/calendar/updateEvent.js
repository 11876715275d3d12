import {randomUUID} from 'node:crypto';
import {runInTransaction} from '../../db/runInTransaction.js';
import {
  findOccurrence,
  getDefaultOccurrence,
  setOverride,
  updateComponents,
} from '../../recurrence/occurrences.js';
import {rescheduleSeries} from '../../recurrence/rescheduleSeries.js';
import {splitSeries} from '../../recurrence/splitSeries.js';
import {deleteFollowing} from './deleteEvent.js';
import {
  assignOrganizer,
  lockOccurrence,
  reportEventChange,
} from './editContext.js';
import {findChanges, getChangedFields} from './eventChanges.js';
import {saveEvent} from './eventStore.js';
import {notifyAttendees} from './notifyAttendees.js';
import {serializeOccurrence} from './serializeOccurrence.js';

function applyToSeries({db}, calendar, occurrence, changes) {
  const event = updateComponents(
    rescheduleSeries(occurrence, changes),
    component => getChangedFields(component, changes),
  );
  return assignOrganizer(db, calendar, event);
}

async function updateThis(transaction, calendar, before, changes) {
  const event = await assignOrganizer(
    transaction.db,
    calendar,
    setOverride(before.series, {
      ...before,
      ...changes.timing,
      ...getChangedFields(before, changes),
    }),
  );
  const after = findOccurrence(event, before.recurrenceId);
  await saveEvent(transaction, calendar, event);
  if (changes.affectsAttendees) {
    await notifyAttendees(transaction, calendar, {before, after});
  }
  return after;
}

/** The following occurrences become a new event, as in Google Calendar and Outlook. */
async function updateFollowing(transaction, calendar, occurrence, changes) {
  const [, laterSeries] = splitSeries(
    occurrence.series,
    occurrence.recurrenceId,
  );
  const series = {
    ...laterSeries,
    id: randomUUID(),
    uid: randomUUID(),
    reminderAt: null,
  };
  const event = await applyToSeries(
    transaction,
    calendar,
    {...occurrence, series},
    changes,
  );
  await deleteFollowing(transaction, calendar, occurrence);
  await saveEvent(transaction, calendar, event);
  await notifyAttendees(transaction, calendar, {before: null, after: event});
  return getDefaultOccurrence(event);
}

async function updateAll(transaction, calendar, occurrence, changes) {
  const before = occurrence.series;
  const after = await applyToSeries(transaction, calendar, occurrence, changes);
  await reportEventChange(transaction, {calendar, before, after});
  await saveEvent(transaction, calendar, after);
  if (changes.affectsAttendees) {
    await notifyAttendees(transaction, calendar, {before, after});
  }
  return getDefaultOccurrence(after);
}

const UPDATERS_BY_SCOPE = {
  this: updateThis,
  following: updateFollowing,
  all: updateAll,
};

/** `input` has the values that the occurrence `input.recurrenceId` should have. */
export function updateEvent(context, mailboxId, eventId, input) {
  return runInTransaction(context, async transaction => {
    const {calendar, occurrence, scope} = await lockOccurrence(
      transaction.db,
      mailboxId,
      eventId,
      input,
    );
    const result = await UPDATERS_BY_SCOPE[scope](
      transaction,
      calendar,
      occurrence,
      findChanges(occurrence, input),
    );
    return serializeOccurrence(result, calendar.access);
  });
}
