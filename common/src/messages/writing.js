import {MAX_IMAGE_BYTES, MAX_SIGNATURE_LINK_COUNT} from '../limits/writing.js';
import {MEBIBYTE} from '../units.js';

export const validation = {
  templateNameRequired: 'Give this template a name.',
  templateTooLong: 'This template is too long.',
  phoneInvalid: 'Enter a phone number, such as +1 202 555 0142.',
  tooManyLinks: `A signature can have at most ${MAX_SIGNATURE_LINK_COUNT} links.`,
};

export const errors = {
  image_too_large: `Choose a picture of at most ${MAX_IMAGE_BYTES / MEBIBYTE} MB.`,
};
