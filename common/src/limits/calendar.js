import {MEBIBYTE} from '../units.js';

/** A year, with the partial weeks and months around it. */
export const MAX_EVENT_QUERY_DAY_COUNT = 400;

/** Twenty-five a day over the longest query. Bounds the work and the size of one response. */
export const MAX_OCCURRENCE_COUNT = 10_000;

/** Decades of a busy calendar. The file is read in memory. */
export const MAX_ICS_FILE_BYTES = 20 * MEBIBYTE;

/** For a title or a location. Fits a postal address with a meeting link. */
export const MAX_EVENT_LINE_LENGTH = 500;

/** Above what Google Calendar stores, with room for a conference service's instructions. */
export const MAX_EVENT_NOTES_LENGTH = 20_000;

/** Outlook's limit. Finding the end of a counted series takes expanding all of it. */
export const MAX_RECURRENCE_COUNT = 999;

/** Outlook's limit. */
export const MAX_RECURRENCE_INTERVAL = 999;

/** Four weeks, as in Google Calendar. */
export const MAX_REMINDER_MINUTES = 40_320;

/** The local hour that an all-day event's reminder counts back from, since midnight would wake people. */
export const ALL_DAY_REMINDER_HOUR = 9;

/** For a new event or an accepted invitation, unless it is all-day. */
export const DEFAULT_REMINDER_MINUTES = 10;
