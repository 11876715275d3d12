import {object} from 'yup';
import {createStringField, isEmailAddress} from './fields.js';

/** Older mail clients and proxies truncate longer URLs. */
const MAX_URL_LENGTH = 2000;

const WEB_URL_PATTERN =
  /^https?:\/\/[^\s/?#.@:]+(\.[^\s/?#.@:]+)+(:\d+)?([/?#]\S*)?$/i;
const PHONE_URL_PATTERN = /^tel:\+?[\d().-]+$/i;

/** Adds the scheme that people leave out: `example.com` and `ann@example.com` become URLs. */
function normalizeUrl(text) {
  const url = text.trim();
  if (url === '' || /^(https?|mailto|tel):/i.test(url)) {
    return url.replace(/^\w+/, scheme => scheme.toLowerCase());
  }
  return isEmailAddress(url) ? `mailto:${url}` : `https://${url}`;
}

function isAllowedUrl(url) {
  if (url.length > MAX_URL_LENGTH) {
    return false;
  }
  return url.startsWith('mailto:')
    ? isEmailAddress(url.slice('mailto:'.length))
    : WEB_URL_PATTERN.test(url) || PHONE_URL_PATTERN.test(url);
}

/** An `https`, `http`, `mailto` or `tel` URL. */
export function createUrlField() {
  return createStringField(normalizeUrl)
    .required('validation.urlInvalid')
    .test('url', 'validation.urlInvalid', url => !url || isAllowedUrl(url));
}

export const linkSchema = object({
  url: createUrlField(),
  text: createStringField(),
});
