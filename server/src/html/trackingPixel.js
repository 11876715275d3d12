import {randomBytes} from 'node:crypto';

/** The prefix makes a token recognizable inside any URL, such as that of an image proxy. */
const PIXEL_TOKEN_PATTERN = /open-[0-9a-f]{40}/g;

export function generatePixelToken() {
  return `open-${randomBytes(20).toString('hex')}`;
}

export function renderPixelHtml({publicUrl}, pixelToken) {
  return `<img src="${publicUrl}/receipts/${pixelToken}" width="1" height="1" alt="" style="display:block">`;
}

export function extractPixelTokens(html) {
  return html.match(PIXEL_TOKEN_PATTERN) ?? [];
}

/** Keeps sanitized HTML from requesting the pixels of `pixelTokens`, which default to all in it. */
export function removePixels(
  sanitizedHtml,
  pixelTokens = extractPixelTokens(sanitizedHtml),
) {
  const tokens = new Set(pixelTokens);
  const dropIfPixel = text =>
    extractPixelTokens(text).some(token => tokens.has(token)) ? '' : text;
  return sanitizedHtml
    .replace(/ src="[^"<>]*"/g, dropIfPixel)
    .replace(PIXEL_TOKEN_PATTERN, token => dropIfPixel(token) || 'removed');
}
