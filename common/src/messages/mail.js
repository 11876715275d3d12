import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_TOTAL_BYTES,
  MAX_BULK_THREAD_COUNT,
  MAX_RECIPIENT_COUNT,
  MAX_SEARCH_QUERY_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '../limits/mail.js';
import {MEBIBYTE} from '../units.js';

export const validation = {
  recipientRequired: 'Add at least one recipient.',
  recipientInvalid: 'One of these addresses isn’t valid.',
  tooManyRecipients: `A message can go to at most ${MAX_RECIPIENT_COUNT} people.`,
  subjectTooLong: `Use at most ${MAX_SUBJECT_LENGTH} characters.`,
  bodyTooLong: 'This message is too long. Attach some of it as a file.',
  tooManyAttachments: `A message can have at most ${MAX_ATTACHMENT_COUNT} attachments.`,
  tooManyThreads: `Select at most ${MAX_BULK_THREAD_COUNT} conversations at a time.`,
  searchTooLong: `Search for at most ${MAX_SEARCH_QUERY_LENGTH} characters.`,
};

export const errors = {
  undo_expired: 'Too late to undo. This message has already been sent.',
  send_canceled: 'This message was canceled before it was sent.',
  not_a_draft: 'This message has already been sent.',
  from_address_not_allowed: 'You can’t send from that address.',
  send_time_too_far: 'Choose a time within the next year.',
  daily_recipient_limit:
    'You’ve reached today’s limit on recipients. Try again tomorrow.',
  mailbox_full:
    'Your mailbox is full. Delete some mail and empty Trash to make room.',
  file_required: 'Choose a file to attach.',
  attachments_too_large: `Attachments can be at most ${MAX_ATTACHMENT_TOTAL_BYTES / MEBIBYTE} MB in total.`,
  attachment_not_found:
    'An attachment is no longer available. Remove it and attach it again.',
  attachment_pending:
    'This file is still being checked for viruses. Try again in a moment.',
  attachment_infected: 'This file has a virus and can’t be opened or sent.',
  attachment_unscannable:
    'This file is blocked because it couldn’t be fully checked for viruses.',
};
