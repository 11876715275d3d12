import {DAY_MS} from '@firmpost/common/units';
import {
  findOccurrence,
  getDefaultOccurrence,
  getInterval,
  listOccurrences,
} from '../../recurrence/occurrences.js';
import {describeRecurrence} from '../../recurrence/recurrenceFields.js';
import {addMilliseconds} from '../../time.js';
import {
  getOwnCalendar,
  listBusyTimes,
  serializeTiming,
} from '../calendar/index.js';
import {loadInvitation} from './loadInvitation.js';
import {findRespondent} from './mergeInvitation.js';

/** A series is checked for conflicts this far ahead. Few people have planned beyond it. */
const CONFLICT_WINDOW_MS = 31 * DAY_MS;

/** As many as fit the card. */
const MAX_CONFLICT_COUNT = 3;

async function listConflicts(context, calendar, event, timeZone) {
  const firstStart = getInterval(
    event.isPartial ? event.overrides[0] : event,
    timeZone,
  ).start;
  const from = event.rrule
    ? new Date(Math.max(firstStart, context.clock.getCurrentTime()))
    : firstStart;
  const range = {from, to: addMilliseconds(from, CONFLICT_WINDOW_MS), timeZone};
  const intervals = listOccurrences(event, range).map(occurrence =>
    getInterval(occurrence, timeZone),
  );
  const busyTimes = await listBusyTimes(context, calendar.id, range);
  return busyTimes
    .filter(
      ({start, end, occurrence}) =>
        occurrence.uid !== event.uid &&
        intervals.some(
          interval => interval.start < end && interval.end > start,
        ),
    )
    .slice(0, MAX_CONFLICT_COUNT)
    .map(({occurrence}) => ({
      title: occurrence.title,
      ...serializeTiming(occurrence),
    }));
}

/** A reply or cancellation may leave out everything but the UID, so it is shown with the stored event. */
function describeEvent({method, event, recurrenceId, storedEvent}) {
  const series =
    ['REPLY', 'CANCEL'].includes(method) && storedEvent ? storedEvent : event;
  const occurrence = recurrenceId
    ? (findOccurrence(series, recurrenceId) ??
      findOccurrence(event, recurrenceId))
    : getDefaultOccurrence(series);
  const {title, location, organizer} = occurrence;
  return {
    title,
    location,
    organizer,
    ...serializeTiming(occurrence),
    recurrenceId,
    recurrence: recurrenceId ? null : describeRecurrence(series),
  };
}

export async function readInvitation(context, mailboxId, messageId, timeZone) {
  const calendar = await getOwnCalendar(context.db, mailboxId);
  const invitation = await loadInvitation(
    context.db,
    calendar,
    messageId,
    timeZone,
  );
  const {method, event, status, canRespond, canApply, storedComponent} =
    invitation;
  const proposesTime =
    ['REQUEST', 'PUBLISH'].includes(method) && status !== 'outdated';
  return {
    method,
    status,
    canRespond,
    canApply,
    event: describeEvent(invitation),
    eventId:
      storedComponent && !storedComponent.isCanceled
        ? storedComponent.id
        : null,
    rsvp: storedComponent?.rsvp ?? null,
    respondent:
      method === 'REPLY' ? (findRespondent(invitation) ?? null) : null,
    conflicts: proposesTime
      ? await listConflicts(context, calendar, event, timeZone)
      : [],
  };
}
