import {decode} from 'html-entities';

/** Returns the text of a sanitized or editor-made HTML fragment, on one line. */
export function extractText(html) {
  const text = html
    .replace(/<style\b[^>]*>[^<]*<\/style>/gi, '')
    .replace(/<\/?(?:a|b|em|i|span|strong|u)\b[^<>]*>/gi, '')
    .replace(/<[^<>]*>/g, ' ');
  return decode(text).replace(/\s+/g, ' ').trim();
}
