import {GIBIBYTE} from '../units.js';

/** Uploads within the request timeout at 10 Mbit/s. An export splits its mail at this size. */
export const MAX_MBOX_FILE_BYTES = GIBIBYTE;

/** RFC 8314 section 3.2. */
export const DEFAULT_IMAP_PORT = 993;

/** Allows for typing errors, and makes the server useless for guessing passwords elsewhere. */
export const MAX_HOURLY_IMAP_LOGIN_COUNT = 20;

/** Each one reads the whole mailbox. */
export const MAX_HOURLY_EXPORT_COUNT = 10;
