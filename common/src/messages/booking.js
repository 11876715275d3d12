import {
  MAX_DAILY_WINDOW_COUNT,
  MAX_DAY_OFF_COUNT,
  MAX_DURATION_MINUTES,
  MAX_NOTE_LENGTH,
  MAX_PROPOSED_TIME_COUNT,
  MAX_SLUG_LENGTH,
  MIN_DURATION_MINUTES,
} from '../limits/booking.js';

export const validation = {
  slugInvalid: `Use up to ${MAX_SLUG_LENGTH} letters, digits and hyphens, with no hyphen at either end.`,
  durationInvalid: `A meeting can last from ${MIN_DURATION_MINUTES} to ${MAX_DURATION_MINUTES} minutes.`,
  windowReversed: 'Hours must end after they start.',
  windowsOverlap: 'Hours on the same day can’t overlap.',
  tooManyWindows: `A day can have at most ${MAX_DAILY_WINDOW_COUNT} sets of hours.`,
  tooManyDaysOff: `You can have at most ${MAX_DAY_OFF_COUNT} days off.`,
  guestNameRequired: 'Enter your name.',
  noteTooLong: `Use at most ${MAX_NOTE_LENGTH} characters.`,
  tooManyProposedTimes: `Propose at most ${MAX_PROPOSED_TIME_COUNT} times.`,
  automaticReplyRequired: 'Write the reply that people will get.',
};

export const errors = {
  slot_taken: 'That time was just taken. Please pick another.',
  slug_taken: 'That link is taken. Try another.',
  booking_needs_domain:
    'Finish setting up your domain before you take bookings.',
  booking_page_off: 'This page isn’t taking bookings right now.',
  booking_unavailable:
    'This page can’t take more bookings today. Please try again tomorrow.',
  booking_not_changeable:
    'This meeting has started or been canceled, so it can’t be changed.',
  booking_all_day: 'A booked meeting needs a start and an end time.',
  too_many_booking_requests:
    'Too many booking requests from your network. Try again in an hour.',
  proposal_from_alias:
    'Times can’t be proposed from an alias, because booking would show your real address.',
  proposal_needs_booking_page: 'Turn on your booking page to propose times.',
  out_of_office_ended: 'The last day has already passed.',
  out_of_office_event:
    'This event follows its owner’s Away dates. Change it there.',
};
