import {pickFields} from '../../pickFields.js';
import {describeRecurrence} from '../../recurrence/recurrenceFields.js';
import {formatIsoDate} from '../../recurrence/wallTime.js';

const SUMMARY_FIELDS = ['id', 'calendarId', 'recurrenceId', 'title'];
const DETAIL_FIELDS = [
  'timeZone',
  'source',
  'location',
  'notes',
  'isFree',
  'reminderMinutes',
  'isOrganizer',
  'organizer',
  'attendees',
  'rsvp',
];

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
  const summary = {
    ...pickFields(occurrence, SUMMARY_FIELDS),
    ...serializeTiming(occurrence),
    canEdit: access !== 'view',
  };
  if (access === 'view') {
    return summary;
  }
  return {
    ...summary,
    ...pickFields(occurrence, DETAIL_FIELDS),
    canInvite: canInvite(occurrence),
    recurrence: describeRecurrence(occurrence.series),
  };
}
