import {runInTransaction} from '../../db/runInTransaction.js';
import {removeOverride} from '../../recurrence/occurrences.js';
import {splitSeries} from '../../recurrence/splitSeries.js';
import {lockOccurrence, reportEventChange} from './editContext.js';
import {incrementSequence} from './eventChanges.js';
import {removeEvent, saveEvent} from './eventStore.js';
import {notifyAttendees} from './notifyAttendees.js';

async function deleteThis(transaction, calendar, occurrence) {
  const {series, recurrenceId} = occurrence;
  await saveEvent(transaction, calendar, {
    ...removeOverride(series, recurrenceId),
    excludedStarts: [...series.excludedStarts, recurrenceId],
  });
  await notifyAttendees(transaction, calendar, {
    before: occurrence,
    after: null,
  });
}

export async function deleteFollowing(
  transaction,
  calendar,
  {series, recurrenceId},
) {
  const [earlierSeries] = splitSeries(series, recurrenceId);
  const event = {...earlierSeries, ...incrementSequence(series)};
  await saveEvent(transaction, calendar, event);
  await notifyAttendees(transaction, calendar, {before: series, after: event});
}

async function deleteAll(transaction, calendar, {series}) {
  await reportEventChange(transaction, {calendar, before: series, after: null});
  await removeEvent(transaction, calendar, series);
  await notifyAttendees(transaction, calendar, {before: series, after: null});
}

const DELETERS_BY_SCOPE = {
  this: deleteThis,
  following: deleteFollowing,
  all: deleteAll,
};

/** `selection` is `{scope, recurrenceId}`. */
export async function deleteEvent(context, mailboxId, eventId, selection) {
  await runInTransaction(context, async transaction => {
    const {calendar, occurrence, scope} = await lockOccurrence(
      transaction.db,
      mailboxId,
      eventId,
      selection,
    );
    await DELETERS_BY_SCOPE[scope](transaction, calendar, occurrence);
  });
}
