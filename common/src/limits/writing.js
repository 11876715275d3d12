import {MEBIBYTE} from '../units.js';

/** Disabled aliases count too, since they hold their name. */
export const MAX_ALIAS_COUNT = 10;

/** More do not fit a signature on a phone's screen. */
export const MAX_SIGNATURE_LINK_COUNT = 5;

/** Fits an international number with an extension. */
export const MAX_PHONE_LENGTH = 40;

/** About ten printed pages. The app loads all of a mailbox's templates in one response. */
export const MAX_TEMPLATE_HTML_LENGTH = 20_000;

/** For a photo or logo. It fits a full-size photo from a current phone. */
export const MAX_IMAGE_BYTES = 20 * MEBIBYTE;

export const FOLLOW_UP_DAY_COUNTS = [1, 3, 7];

/** Twice a current phone's photo. Bounds the memory that decoding takes. */
export const MAX_IMAGE_MEGAPIXELS = 100;

/** Each bounds a list that the app loads in one response. */
export const MAX_TEMPLATE_COUNT = 200;
export const MAX_SIGNATURE_COUNT = 20;
