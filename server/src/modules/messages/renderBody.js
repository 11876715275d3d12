import {SANITIZER_VERSION} from '../../html/createHtmlSanitizer.js';
import {linkifyText} from '../../html/textConversion.js';
import {extractPixelTokens, removePixels} from '../../html/trackingPixel.js';
import {splitQuotedText} from '../../text/quotedText.js';
import {getMessageWithContent, updateSanitizedBody} from './queries.js';
import {listOwnPixelTokens} from './recipientQueries.js';

/** Clients mark up a forwarded message like quoted history, but it is what the reader came for. */
const FORWARD_SUBJECT_PATTERN = /^(fwd?|wg|tr|rv) ?:/i;

function renderTextBlock(text, attributes = '') {
  return text
    ? `<div${attributes} dir="auto" style="white-space:pre-wrap">${linkifyText(text)}</div>`
    : '';
}

function renderPlainText(text, {markQuotes}) {
  const {ownText, quotedText} = markQuotes
    ? splitQuotedText(text)
    : {ownText: text.trimEnd(), quotedText: ''};
  return {
    html:
      renderTextBlock(ownText) +
      renderTextBlock(quotedText && `\n${quotedText}`, ' data-quoted=""'),
    hasQuotedText: quotedText !== '',
    hasRemoteImages: false,
    hasOwnColors: false,
  };
}

/**
 * Resolves to a body in the shape that `sanitizeHtml` returns. HTML is sanitized on first read and the
 * result is stored. When the sanitizer gives up, the text version takes its place.
 */
export async function renderBody(
  {db, htmlSanitizer},
  message,
  {allowRemoteImages},
) {
  const options = {
    allowRemoteImages,
    markQuotes: !FORWARD_SUBJECT_PATTERN.test(message.subject),
  };
  if (message.plainText !== null) {
    return renderPlainText(message.plainText, options);
  }
  const isStored = message.sanitizerVersion === SANITIZER_VERSION;
  if (
    isStored &&
    !(allowRemoteImages && message.sanitizedBody.hasRemoteImages)
  ) {
    return message.sanitizedBody;
  }

  const {html, text} = await getMessageWithContent(
    db,
    message.mailboxId,
    message.id,
  );
  const body =
    (await htmlSanitizer.sanitizeHtml(html, options)) ??
    renderPlainText(text, options);
  if (allowRemoteImages) {
    // A reply or a bounce can quote the reader's own tracking pixel.
    const ownTokens = await listOwnPixelTokens(
      db,
      message.mailboxId,
      extractPixelTokens(body.html),
    );
    return {...body, html: removePixels(body.html, ownTokens)};
  }
  const isEditable = ['draft', 'pending_send'].includes(message.state);
  if (!isEditable) {
    await updateSanitizedBody(db, message.id, body, SANITIZER_VERSION);
  }
  return body;
}
