import {
  MAX_ALIAS_COUNT,
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGAPIXELS,
  MAX_SIGNATURE_COUNT,
  MAX_SIGNATURE_LINK_COUNT,
  MAX_TEMPLATE_COUNT,
} from '../limits/writing.js';
import {MEBIBYTE} from '../units.js';

export const validation = {
  templateNameRequired: 'Give this template a name.',
  templateTooLong: 'This template is too long.',
  phoneInvalid: 'Enter a phone number, such as +1 202 555 0142.',
  tooManyLinks: `A signature can have at most ${MAX_SIGNATURE_LINK_COUNT} links.`,
};

export const errors = {
  follow_up_time_invalid:
    'Choose a reminder time after the message is sent, and within a year.',
  template_read_only:
    'Preloaded templates can’t be changed. Make a copy instead.',
  template_limit: `You can have up to ${MAX_TEMPLATE_COUNT} templates. Delete one first.`,
  signature_limit: `You can have up to ${MAX_SIGNATURE_COUNT} signatures. Delete one first.`,
  signature_not_found: 'That signature has been deleted. Choose another.',
  alias_limit: `You can have up to ${MAX_ALIAS_COUNT} aliases. Delete one first.`,
  attachment_reveals_address:
    'An attachment contains your real address. Remove it, or send from that address.',
  image_invalid: 'That picture couldn’t be read. Choose a JPEG or PNG.',
  image_too_many_pixels: `Choose a picture of at most ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  image_too_large: `Choose a picture of at most ${MAX_IMAGE_BYTES / MEBIBYTE} MB.`,
};
