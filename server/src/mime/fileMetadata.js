import {cleanLine} from '../text/cleanText.js';

/** At three bytes a character, this still fits the 255-byte file names of iOS and Android. */
const MAX_NON_ASCII_FILE_NAME_LENGTH = 85;
const MAX_FILE_NAME_BYTES = 255;
const KEPT_SUFFIX_LENGTH = 12;

/** RFC 6838 section 4.2. */
const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/;

/** Returns a name that a device can use as one path segment. Shortening keeps the extension. */
export function normalizeFileName(untrustedName) {
  const name =
    cleanLine(untrustedName).replace(/[/\\]/g, '_').replace(/^\.+$/, '') ||
    'attachment';
  if (Buffer.byteLength(name) <= MAX_FILE_NAME_BYTES) {
    return name;
  }
  return (
    name.slice(0, MAX_NON_ASCII_FILE_NAME_LENGTH - KEPT_SUFFIX_LENGTH) +
    name.slice(-KEPT_SUFFIX_LENGTH)
  ).toWellFormed();
}

export function normalizeMimeType(untrustedType) {
  return MIME_TYPE_PATTERN.test(untrustedType)
    ? untrustedType.toLowerCase()
    : 'application/octet-stream';
}
