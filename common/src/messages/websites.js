import {MAX_ABOUT_LENGTH, MAX_TAGLINE_LENGTH} from '../limits/websites.js';

export const validation = {
  taglineTooLong: `Use at most ${MAX_TAGLINE_LENGTH} characters.`,
  aboutTooLong: `Use at most ${MAX_ABOUT_LENGTH} characters.`,
};

export const errors = {
  website_needs_domain: 'Finish setting up your domain before you publish.',
  logo_not_found: 'That logo is no longer available. Choose it again.',
};
