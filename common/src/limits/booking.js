/** Calendars are too uncertain further out, and it bounds the work of listing slots. */
export const BOOKING_HORIZON_DAY_COUNT = 60;

/** Bounds a page at 8,640 slots. */
export const MIN_DURATION_MINUTES = 10;

/** A working day. */
export const MAX_DURATION_MINUTES = 480;

/** Half a working day, for travel. */
export const MAX_BUFFER_MINUTES = 240;

/** Half of the horizon. */
export const MAX_NOTICE_HOURS = 720;

/** More than a day with a break between every two meetings needs. */
export const MAX_DAILY_WINDOW_COUNT = 6;

/** Every day of a year. */
export const MAX_DAY_OFF_COUNT = 366;

/** Fits a person's name and a business name. */
export const MAX_SLUG_LENGTH = 60;

/** A few paragraphs, for a guest's note or an automatic reply. */
export const MAX_NOTE_LENGTH = 2000;

/** More choices are slower to read than the booking page. */
export const MAX_PROPOSED_TIME_COUNT = 6;
