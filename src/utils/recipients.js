// A separator inside a quoted name, as in `"Lind, Maya" <maya@…>`, does not end the entry.
const ENTRY_PATTERN = /(?:"[^"]*"|[^,;\n\t，；、])+/g;
const ADDRESS_PATTERN = /(?:mailto:)?([^\s<>()[\]"@]+@[^\s<>()[\]"']+)/gi;
const NAMED_ADDRESS_PATTERN = /^([^<>]*)<\s*(?:mailto:)?([^<>\s]+)\s*>$/i;
const INVISIBLE_CHARACTERS_PATTERN = /[\u200b-\u200f\u202a-\u202e\ufeff]/g;

const normalizeAddress = address => address.toLowerCase().replace(/\.$/, '');
const normalizeName = name => name.replace(/["<>()[\]]/g, '').trim();

function parseEntry(entry) {
  const namedMatch = NAMED_ADDRESS_PATTERN.exec(entry);
  // An unquoted address before the angle brackets is another recipient, not a name.
  if (namedMatch && !namedMatch[1].replace(/"[^"]*"/g, '').includes('@')) {
    return [
      {
        address: normalizeAddress(namedMatch[2]),
        name: normalizeName(namedMatch[1]),
      },
    ];
  }
  const addresses = [...entry.matchAll(ADDRESS_PATTERN)].map(match =>
    normalizeAddress(match[1]),
  );
  const otherText = normalizeName(entry.replace(ADDRESS_PATTERN, ''));
  // In `ann lee@…` the space may be a typing error, so the entry stays whole for the user to fix.
  const isAmbiguous = otherText !== '' && !/[<([]/.test(entry);
  if (addresses.length === 0 || isAmbiguous) {
    return [{address: entry, name: ''}];
  }
  return addresses.map(address => ({
    address,
    name: addresses.length === 1 ? otherText : '',
  }));
}

/** Outlook copies `Lind, Maya <maya@…>; …` without the quotes that the comma requires. */
function quoteInvertedNames(text) {
  return text.replace(/(^|[;\n])([^,;\n@<>".]+,[^,;\n@<>"]+)(?=<)/g, '$1"$2"');
}

/**
 * Parses typed or pasted recipients into `[{address, name}]`. Text that is not an address is
 * returned as an `address` too, so that it is shown as invalid instead of being dropped.
 */
export function parseRecipients(text) {
  const cleanText = quoteInvertedNames(
    text.replace(INVISIBLE_CHARACTERS_PATTERN, ''),
  );
  return (cleanText.match(ENTRY_PATTERN) ?? [])
    .map(entry => entry.trim().replace(/^'(.*)'$/, '$1'))
    .filter(Boolean)
    .flatMap(parseEntry);
}

/** Whether the user has finished a recipient: it ends with a separator, or a space after an address. */
export function isRecipientComplete(text) {
  const hasOpenDelimiter = /["<]/.test(text.replace(/"[^"]*"|<[^<>]*>/g, ''));
  return !hasOpenDelimiter && /[,;\n>，；、]\s*$|@\S+\.\S+\s$/.test(text);
}

/** Returns `draft` with `recipients` added to its `field`: `to`, `cc` or `bcc`. */
export function addRecipients(draft, field, recipients) {
  const namedEntries = recipients
    .filter(({name}) => name)
    .map(({address, name}) => [address, name]);
  return {
    ...draft,
    [field]: [
      ...new Set([...draft[field], ...recipients.map(({address}) => address)]),
    ],
    displayNames: {...draft.displayNames, ...Object.fromEntries(namedEntries)},
  };
}
