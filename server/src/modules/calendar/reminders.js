import {
  ALL_DAY_REMINDER_HOUR,
  MAX_REMINDER_MINUTES,
} from '@firmpost/common/limits/calendar';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@firmpost/common/units';
import {runInTransaction} from '../../db/runInTransaction.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';
import {
  getInterval,
  getSpan,
  listOccurrences,
} from '../../recurrence/occurrences.js';
import {
  getStartOfDay,
  isSameTime,
  toInstant,
  toWallTime,
} from '../../recurrence/wallTime.js';
import {addMilliseconds} from '../../time.js';
import {sendPush} from '../notifications/index.js';
import {lockCalendar} from './calendarQueries.js';
import {findEvent, upsertEvents} from './eventQueries.js';

/** How far ahead a reminder is searched for. With none that soon, the job runs then and searches again. */
const LOOKAHEAD_MS = 30 * DAY_MS;

const RELATIVE_TIME_FORMAT = new Intl.RelativeTimeFormat('en', {
  numeric: 'auto',
});

function getReminderTime({isAllDay, start, timeZone, reminderMinutes}) {
  const baseTime = isAllDay
    ? toInstant(
        addMilliseconds(start, ALL_DAY_REMINDER_HOUR * HOUR_MS),
        timeZone,
      )
    : start;
  return addMilliseconds(baseTime, -reminderMinutes * MINUTE_MS);
}

/** The `{time, occurrence}` of each reminder from `from` to `to`, both included. */
function listReminders(event, from, to) {
  const range = {
    from,
    to: addMilliseconds(to, (MAX_REMINDER_MINUTES + 1) * MINUTE_MS),
    timeZone: event.timeZone,
  };
  return listOccurrences(event, range)
    .filter(
      ({reminderMinutes, rsvp}) =>
        reminderMinutes !== null && rsvp !== 'declined',
    )
    .map(occurrence => ({occurrence, time: getReminderTime(occurrence)}))
    .filter(({time}) => time >= from && time <= to);
}

function findNextJobTime(event, after) {
  const hasReminder = [event, ...event.overrides].some(
    ({reminderMinutes}) => reminderMinutes !== null,
  );
  const lastTime = hasReminder ? (getSpan(event).end ?? Infinity) : after;
  if (lastTime <= after) {
    return null;
  }
  const searchEnd = addMilliseconds(after, LOOKAHEAD_MS);
  const times = listReminders(event, addMilliseconds(after, 1), searchEnd).map(
    ({time}) => time,
  );
  return times.length > 0 || lastTime > searchEnd
    ? new Date(Math.min(...times, searchEnd))
    : null;
}

/** Returns `event` with the `reminderAt` of its first job after `after`, and enqueues that job if it is new. */
export async function scheduleReminder(
  {db, clock},
  event,
  after = clock.getCurrentTime(),
) {
  const reminderAt = findNextJobTime(event, after);
  if (reminderAt && !isSameTime(reminderAt, event.reminderAt)) {
    await enqueueJob(
      db,
      'sendEventReminders',
      {eventId: event.id, reminderAt},
      {delayMs: reminderAt - clock.getCurrentTime()},
    );
  }
  return {...event, reminderAt};
}

function describeStart({isAllDay, start, timeZone}, now) {
  const minuteCount = Math.round((start - now) / MINUTE_MS);
  if (isAllDay || minuteCount >= 24 * 60) {
    const startDay = isAllDay
      ? start
      : getStartOfDay(toWallTime(start, timeZone));
    return RELATIVE_TIME_FORMAT.format(
      (startDay - getStartOfDay(toWallTime(now, timeZone))) / DAY_MS,
      'day',
    );
  }
  if (minuteCount <= 0) {
    return 'now';
  }
  return minuteCount % 60 === 0
    ? RELATIVE_TIME_FORMAT.format(minuteCount / 60, 'hour')
    : RELATIVE_TIME_FORMAT.format(minuteCount, 'minute');
}

function createPush(occurrence, now) {
  const {id, recurrenceId, title, location} = occurrence;
  return {
    kind: 'event',
    title: title || 'Event',
    body: [`Starts ${describeStart(occurrence, now)}`, location]
      .filter(Boolean)
      .join(' · '),
    target: {eventId: id, recurrenceId},
  };
}

/** After an outage, an occurrence that is already over gets no reminder. */
export async function sendEventReminders(context, {eventId, reminderAt}) {
  await runInTransaction(context, async transaction => {
    const {db, clock} = transaction;
    const findDueEvent = () => findEvent(db, {id: eventId, reminderAt});
    const unlockedEvent = await findDueEvent();
    const calendar =
      unlockedEvent && (await lockCalendar(db, unlockedEvent.calendarId));
    const event = calendar && (await findDueEvent());
    if (!event) {
      return;
    }
    // The queue reads PostgreSQL's clock, which can be ahead of this one.
    const now = new Date(Math.max(clock.getCurrentTime(), event.reminderAt));
    for (const {occurrence} of listReminders(event, event.reminderAt, now)) {
      if (now - getInterval(occurrence, event.timeZone).end < MINUTE_MS) {
        sendPush(
          transaction,
          calendar.ownerMailboxId,
          createPush(occurrence, now),
        );
      }
    }
    await upsertEvents(db, [await scheduleReminder(transaction, event, now)]);
  });
}
