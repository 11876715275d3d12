import {buffer} from 'node:stream/consumers';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_MEGAPIXELS,
} from '@firmpost/common/limits/writing';
import sharp from 'sharp';
import {InvalidInputError, TooLargeError} from '../errors.js';

/** The `limit` to pass to `readUploadedFile`. */
export const IMAGE_UPLOAD_LIMIT = {
  maxBytes: MAX_IMAGE_BYTES,
  errorCode: 'image_too_large',
};

/** SVG is left out: it is a program, with no bound on its rendering time. */
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

function throwInvalidImage() {
  throw new InvalidInputError(
    'image_invalid',
    `file is not a readable image of type ${INPUT_FORMATS.join(', ')}`,
    {field: 'file'},
  );
}

/**
 * Resolves to an upright copy of an uploaded image, without metadata. `format` is `jpeg` or `png`, and
 * the other options are those of sharp's `resize`, such as `{width, height, fit}`.
 */
export async function reencodeImage(chunks, {format, ...resizeOptions}) {
  const content = await buffer(chunks);
  if (content.length === 0) {
    throwInvalidImage();
  }
  // The limit is checked below, from the header, so that it has an error of its own.
  const image = sharp(content, {limitInputPixels: false, failOn: 'error'});
  const metadata = await image.metadata().catch(throwInvalidImage);
  if (!INPUT_FORMATS.includes(metadata.format)) {
    throwInvalidImage();
  }
  if (metadata.width * metadata.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new TooLargeError(
      'image_too_many_pixels',
      `file is ${metadata.width} by ${metadata.height} pixels`,
      {field: 'file'},
    );
  }
  // JPEG has no transparency, and the default background is black.
  return image
    .rotate()
    .resize(resizeOptions)
    .flatten(format === 'jpeg' && {background: 'white'})
    .toFormat(format)
    .toBuffer()
    .catch(throwInvalidImage);
}
