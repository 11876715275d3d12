import {DAY_MS, GIBIBYTE, MEBIBYTE, SECOND_MS} from '../units.js';

/** From the server's acceptance. Long enough to notice a mistake, too short to feel like a delay. */
export const UNDO_WINDOW_MS = 10 * SECOND_MS;

/** Before encoding. The large mail providers reject more. */
export const MAX_ATTACHMENT_TOTAL_BYTES = 25 * MEBIBYTE;

/** Bounds the rows and virus scans that one outgoing message causes. */
export const MAX_ATTACHMENT_COUNT = 100;

/** To, Cc and Bcc together. RFC 5321 section 4.5.3.1.8 obliges a relay to accept no more. */
export const MAX_RECIPIENT_COUNT = 100;

/** The line limit of RFC 5322 section 2.1.1, less the header name. */
export const MAX_SUBJECT_LENGTH = 989;

/** In UTF-16 code units. At three bytes each, it still fits the JSON body limit. */
export const MAX_BODY_HTML_LENGTH = 500_000;

/** Fits the largest outgoing message after base64 encoding, with room for other senders' limits. */
export const MAX_INBOUND_MESSAGE_BYTES = 50 * MEBIBYTE;

/** Years of business mail, and what entry-level hosted plans offer. */
export const MAX_MAILBOX_STORAGE_BYTES = 30 * GIBIBYTE;

/** A later date is more likely a mistyped year than an intention. */
export const MAX_SCHEDULE_AHEAD_MS = 366 * DAY_MS;

/** Bounds the number of terms in one full-text query. */
export const MAX_SEARCH_QUERY_LENGTH = 200;

/** Ten list pages. Bounds how long one request locks the mailbox. */
export const MAX_BULK_THREAD_COUNT = 500;

/** Mail whose rspamd score reaches the threshold of the mailbox's sensitivity goes to Spam. */
export const SPAM_THRESHOLDS = {low: 7, normal: 5, high: 3};

/** Forty messages for each conversation of the largest selection. Fits the JSON body limit. */
export const MAX_UNDO_MOVE_MESSAGE_COUNT = 20_000;
