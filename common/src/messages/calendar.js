import {
  MAX_EVENT_LINE_LENGTH,
  MAX_EVENT_NOTES_LENGTH,
  MAX_EVENT_QUERY_DAY_COUNT,
  MAX_ICS_FILE_BYTES,
  MAX_OCCURRENCE_COUNT,
  MAX_RECURRENCE_COUNT,
  MAX_RECURRENCE_INTERVAL,
} from '../limits/calendar.js';
import {MAX_RECIPIENT_COUNT} from '../limits/mail.js';
import {MEBIBYTE} from '../units.js';

export const validation = {
  eventTitleRequired: 'Give this event a title.',
  eventLineTooLong: `Use at most ${MAX_EVENT_LINE_LENGTH} characters.`,
  eventNotesTooLong: `Use at most ${MAX_EVENT_NOTES_LENGTH} characters.`,
  endBeforeStart: 'The end can’t be before the start.',
  timeZoneInvalid: 'Choose a time zone, such as Europe/Berlin.',
  tooManyAttendees: `An event can have at most ${MAX_RECIPIENT_COUNT} guests.`,
  recurrenceCountInvalid: `An event can happen from 1 to ${MAX_RECURRENCE_COUNT} times.`,
  recurrenceIntervalInvalid: `Enter a number from 1 to ${MAX_RECURRENCE_INTERVAL}.`,
  eventRangeTooLong: `Ask for at most ${MAX_EVENT_QUERY_DAY_COUNT} days at a time.`,
};

export const errors = {
  calendar_read_only: 'You can view this calendar, but not change it.',
  calendar_not_owned: 'Only the calendar’s owner can do that.',
  too_many_occurrences: `This period has more than the ${MAX_OCCURRENCE_COUNT} events that can be shown at once.`,
  recurrence_invalid: 'This repeat can’t be worked out. Choose a simpler one.',
  recurrence_end_invalid: 'The repeat can’t end before the first event.',
  recurrence_custom:
    'This repeat was set in another calendar app. Choose a new one to move its days.',
  invitation_not_answerable:
    'This invitation can’t be answered. It may have changed or been canceled.',
  invitation_not_applicable: 'There’s nothing here to change in your calendar.',
  import_running: 'Another import is still running. Try again when it’s done.',
  ics_invalid:
    'That isn’t a calendar file. Choose an .ics file, saved as UTF-8.',
  ics_too_large: `A calendar file can be at most ${MAX_ICS_FILE_BYTES / MEBIBYTE} MB.`,
};
