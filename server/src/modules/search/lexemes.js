import {tokenizeText} from '../../text/tokenizeText.js';

/** Operator lexemes start with punctuation, which no word or word prefix can match. */
export const FIELD_PREFIXES = {from: '<', to: '>'};
export const HAS_ATTACHMENT_LEXEME = '+attachment';

/** Half of PostgreSQL's limit for a tsvector. */
const MAX_VECTOR_BYTES = 500_000;
/** Shorter suffixes would match most addresses. */
const MIN_SUFFIX_LENGTH = 4;
const MAX_SUFFIXED_ADDRESS_COUNT = 10;

function listSuffixes(token) {
  return Array.from({length: token.length - MIN_SUFFIX_LENGTH}, (_, index) =>
    token.slice(index + 1),
  );
}

/** With `includeSuffixes`, a prefix search finds the middle of an address: `smith` in `jsmith@`. */
function tokenizeParticipants(addresses, displayNames, {includeSuffixes}) {
  const names = new Map(Object.entries(displayNames));
  const tokens = tokenizeText(
    addresses.flatMap(address => [address, names.get(address)]).join(' '),
  );
  const suffixedAddresses = includeSuffixes
    ? addresses.slice(0, MAX_SUFFIXED_ADDRESS_COUNT)
    : [];
  return [
    ...tokens,
    ...tokenizeText(suffixedAddresses.join(' ')).flatMap(listSuffixes),
  ];
}

function limitTotalBytes(lexemes) {
  let byteCount = 0;
  return lexemes.filter(lexeme => {
    byteCount += Buffer.byteLength(lexeme);
    return byteCount <= MAX_VECTOR_BYTES;
  });
}

/** The distinct lexemes that find a message. Those of the body come last, and are cut first. */
export function listMessageLexemes(
  {state, fromAddress, to, cc, bcc, displayNames, subject},
  text,
  fileNames,
) {
  const isReceived = state === 'received';
  const senderTokens = tokenizeParticipants([fromAddress], displayNames, {
    includeSuffixes: isReceived,
  });
  const recipientTokens = tokenizeParticipants(
    [...to, ...cc, ...bcc],
    displayNames,
    {includeSuffixes: !isReceived},
  );
  const lexemes = new Set([
    ...(fileNames.length > 0 ? [HAS_ATTACHMENT_LEXEME] : []),
    ...senderTokens.flatMap(token => [token, FIELD_PREFIXES.from + token]),
    ...recipientTokens.flatMap(token => [token, FIELD_PREFIXES.to + token]),
    ...tokenizeText([subject, ...fileNames, text].join(' ')),
  ]);
  return limitTotalBytes([...lexemes]);
}
