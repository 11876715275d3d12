/** Outlook's separators, below which the history follows without `>` markers. */
const HISTORY_SEPARATOR_PATTERN =
  /^(-{2,10} ?Original Message ?-{2,10}|[_-]{30,80}\n{1,2}\p{L}{2,10} ?:)/imu;

function findAttributionIndex(lines, quoteIndex) {
  const lastIndex = quoteIndex - 1;
  if (!lines[lastIndex]?.trimEnd().endsWith(':')) {
    return quoteIndex;
  }
  // Gmail wraps a long "On <date>, <sender> wrote:" onto a second line.
  if (
    /^On .*\d{4}/.test(lines[lastIndex - 1]) &&
    !lines[lastIndex].startsWith('On ')
  ) {
    return lastIndex - 1;
  }
  return isAttribution(lines[lastIndex]) ? lastIndex : quoteIndex;
}

function findTrailingQuoteOffset(text) {
  const lines = text.split('\n');
  const quoteIndex =
    lines.findLastIndex(line => line.trim() && !line.startsWith('>')) + 1;
  if (!lines.slice(quoteIndex).some(line => line.startsWith('>'))) {
    return text.length;
  }
  return lines.slice(0, findAttributionIndex(lines, quoteIndex)).join('\n')
    .length;
}

/** Whether `line` reads like "On <date>, <sender> wrote:", in any language. */
export function isAttribution(line) {
  return line.trimEnd().endsWith(':') && /\d{4}|\d:\d\d|@|wrote:/.test(line);
}

/**
 * Splits plain text into what its author wrote and the history quoted after it. A quote with an answer
 * below it is not history, nor is one that makes up the whole text.
 */
export function splitQuotedText(text) {
  const separatorOffset = text.search(HISTORY_SEPARATOR_PATTERN);
  const offset =
    separatorOffset === -1 ? findTrailingQuoteOffset(text) : separatorOffset;
  const ownText = text.slice(0, offset).trimEnd();
  return ownText
    ? {ownText, quotedText: text.slice(offset).trim()}
    : {ownText: text.trimEnd(), quotedText: ''};
}
