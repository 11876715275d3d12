import {describeRecurrence} from '../../recurrence/recurrenceFields.js';
import {formatIsoDate} from '../../recurrence/wallTime.js';

/** Whether this calendar manages the event's attendees. A booking's guest is mailed by its own module. */
export function canInvite({isOrganizer, source}) {
  return isOrganizer && source === 'manual';
}

export function serializeTiming({isAllDay, start, end}) {
  return isAllDay
    ? {isAllDay, start: formatIsoDate(start), end: formatIsoDate(end)}
    : {isAllDay, start, end};
}

/** `view` access gives times and titles only. */
export function serializeOccurrence(occurrence, access) {
  const {id, calendarId, recurrenceId, title} = occurrence;
  const summary = {
    id,
    calendarId,
    recurrenceId,
    title,
    ...serializeTiming(occurrence),
    canEdit: access !== 'view',
  };
  if (access === 'view') {
    return summary;
  }
  const {
    timeZone,
    source,
    location,
    notes,
    isFree,
    reminderMinutes,
    isOrganizer,
    organizer,
    attendees,
    rsvp,
  } = occurrence;
  return {
    ...summary,
    timeZone,
    source,
    location,
    notes,
    isFree,
    reminderMinutes,
    isOrganizer,
    organizer,
    attendees,
    rsvp,
    canInvite: canInvite(occurrence),
    recurrence: describeRecurrence(occurrence.series),
  };
}
