import {isPartialBigram, tokenizeText} from '../../text/tokenizeText.js';
import {FIELD_PREFIXES, HAS_ATTACHMENT_LEXEME} from './lexemes.js';

/** An optional operator, then a quoted phrase or one word. iOS types curly quotation marks. */
const TERM_PATTERN = /(?:(from|to):\s*)?(["“][^"”]*["”]?|\S+)/g;

/** Tokens hold only letters, marks and digits, so they need no escaping in a tsquery. */
function toOperands(text, {fieldPrefix = '', isPrefix}) {
  return tokenizeText(text).map((token, index, tokens) => {
    const matchesPrefix =
      (isPrefix && index === tokens.length - 1) || isPartialBigram(token);
    return `'${fieldPrefix}${token}'${matchesPrefix ? ':*' : ''}`;
  });
}

/**
 * Parses what the user typed into `{tsquery, isUnreadOnly}`. Every term must match. The last word and
 * the values of `from:` and `to:` match as prefixes.
 */
export function parseSearchQuery(query) {
  const terms = [...query.toLowerCase().matchAll(TERM_PATTERN)];
  const operands = terms.flatMap(([term, field, text], index) => {
    if (/^has:attachments?$/.test(term)) {
      return `'${HAS_ATTACHMENT_LEXEME}'`;
    }
    if (/^(is:unread|from:|to:)$/.test(term)) {
      return [];
    }
    return toOperands(text, {
      fieldPrefix: FIELD_PREFIXES[field],
      isPrefix: Boolean(field) || index === terms.length - 1,
    });
  });
  return {
    tsquery: operands.join(' & '),
    isUnreadOnly: terms.some(([term]) => term === 'is:unread'),
  };
}
