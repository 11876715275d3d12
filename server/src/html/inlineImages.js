import {unescape as decodePercentEncoding} from 'node:querystring';

const EMBEDDABLE_MIME_PATTERN = /^image\/(png|jpe?g|gif|webp|bmp)$/;

/** The one spelling of a `cid:` URL (RFC 2392), whether or not `contentId` is percent-encoded. */
export function toContentIdUrl(contentId) {
  return `cid:${encodeURIComponent(decodePercentEncoding(contentId).toWellFormed()).replaceAll('%40', '@')}`;
}

/** Returns a predicate for the attachments that `html` shows as images. */
export function createInlineImageMatcher(html) {
  const urls = new Set(
    [...html.matchAll(/cid:([^\s"'<>)]+)/gi)].map(([, contentId]) =>
      toContentIdUrl(contentId),
    ),
  );
  return ({contentId, mime}) =>
    Boolean(contentId) &&
    EMBEDDABLE_MIME_PATTERN.test(mime) &&
    urls.has(toContentIdUrl(contentId));
}

/** Replaces each `cid:` source in sanitized HTML with `getUrl(url)`, or drops it if that is nullish. */
export function replaceContentIdUrls(sanitizedHtml, getUrl) {
  return sanitizedHtml.replace(
    / src="(cid:[^"<>\s]*)"/g,
    (attribute, contentIdUrl) => {
      const url = getUrl(contentIdUrl);
      return url ? ` src="${url}"` : '';
    },
  );
}
