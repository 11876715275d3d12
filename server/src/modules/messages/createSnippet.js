import {cleanLine} from '../../text/cleanText.js';
import {splitQuotedText} from '../../text/quotedText.js';

/** Two lines on the widest phone. */
const MAX_SNIPPET_LENGTH = 160;
const MAX_SOURCE_LENGTH = 10_000;

/** The invisible characters that newsletters pad their preview text with. */
const PADDING_PATTERN = /\u034f|\u00ad|\u200b|(?<=\s)\u200c/g;

/** The text version of HTML has each link's URL after its label. */
const LINK_URL_PATTERN = / \[https?:\/\/[^\]\s]*\]/g;

export function createSnippet(text) {
  const source = splitQuotedText(text).ownText.slice(0, MAX_SOURCE_LENGTH);
  return cleanLine(
    source
      .replace(/^>.*/gm, '')
      .replace(PADDING_PATTERN, '')
      .replace(LINK_URL_PATTERN, ''),
    MAX_SNIPPET_LENGTH,
  );
}
