import {DAY_MS} from '@firmpost/common/units';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {isSameTime, toInstant} from '../../recurrence/wallTime.js';
import {addMilliseconds} from '../../time.js';
import {
  buildEvent,
  findEvent,
  lockOwnCalendar,
  removeEvent,
  saveEvent,
} from '../calendar/index.js';
import {runWithMailboxLock} from '../storage/index.js';
import {deletePeriod, findPeriod, upsertPeriod} from './queries.js';

const EVENT_SOURCE = 'outOfOffice';

export async function getOutOfOffice({db}, mailboxId) {
  const period = await findPeriod(db, mailboxId);
  if (!period) {
    return {enabled: false};
  }
  const {firstDay, lastDay, timeZone, message} = period;
  return {enabled: true, firstDay, lastDay, timeZone, message};
}

/** Its all-day event blocks the calendar, and with that the booking page. */
export function saveOutOfOffice(context, mailboxId, settings) {
  const {firstDay, lastDay, timeZone} = settings;
  const dates = {
    start: new Date(firstDay),
    end: addMilliseconds(new Date(lastDay), DAY_MS),
  };
  const [start, end] = [dates.start, dates.end].map(date =>
    toInstant(date, timeZone),
  );
  const delayMs = end - context.clock.getCurrentTime();
  if (delayMs <= 0) {
    throw new InvalidInputError(
      'out_of_office_ended',
      `lastDay ${lastDay} has passed`,
      {field: 'lastDay'},
    );
  }

  return runWithMailboxLock(context, mailboxId, async transaction => {
    const {db} = transaction;
    const calendar = await lockOwnCalendar(db, mailboxId);
    const previous = await findPeriod(db, mailboxId);
    const event = buildEvent(calendar, {
      ...(previous && (await findEvent(db, {id: previous.eventId}))),
      ...dates,
      source: EVENT_SOURCE,
      title: 'Away',
      isAllDay: true,
      timeZone,
    });
    await saveEvent(transaction, calendar, event);
    // Dates after the previous period are a new absence, whose senders are answered afresh.
    if (previous && start >= previous.end) {
      await deletePeriod(db, mailboxId);
    }
    await upsertPeriod(db, {
      ...settings,
      mailboxId,
      eventId: event.id,
      start,
      end,
    });
    if (!isSameTime(previous?.end, end)) {
      await enqueueJob(db, 'endOutOfOffice', {mailboxId, end}, {delayMs});
    }
    return getOutOfOffice(transaction, mailboxId);
  });
}

export async function deleteOutOfOffice(context, mailboxId) {
  await runWithMailboxLock(context, mailboxId, async transaction => {
    const period = await findPeriod(transaction.db, mailboxId);
    if (period) {
      const calendar = await lockOwnCalendar(transaction.db, mailboxId);
      // The period cascades from its event.
      await removeEvent(transaction, calendar, {id: period.eventId});
    }
  });
}

/** Deletes a period that is over. Its event stays in the calendar as an ordinary one. */
export async function endOutOfOffice(context, {mailboxId, end}) {
  await runWithMailboxLock(context, mailboxId, async transaction => {
    const {db} = transaction;
    const period = await findPeriod(db, mailboxId);
    if (!isSameTime(period?.end, new Date(end))) {
      return;
    }
    const calendar = await lockOwnCalendar(db, mailboxId);
    const event = await findEvent(db, {id: period.eventId});
    await saveEvent(transaction, calendar, {...event, source: 'manual'});
    await deletePeriod(db, mailboxId);
  });
}

export function handleEventChange(transaction, {before}) {
  if (before.source === EVENT_SOURCE) {
    throw new ConflictError(
      'out_of_office_event',
      `Event ${before.id} belongs to an out-of-office period`,
    );
  }
}
