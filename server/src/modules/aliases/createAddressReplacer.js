import {splitAddress} from '../../mime/addresses.js';

/** Gmail breaks long addresses with `<wbr>`, and formatting can start anywhere in one. */
const INLINE_TAG = '</?(?:wbr|span|font|strong|em|[abiu])\\b[^<>]{0,500}>';
const OPTIONAL_SUBADDRESS = '(?:(?:\\+|%2B)[\\w.-]{1,64})?';
/** Also as URLs and mailing lists' return addresses write it. */
const AT_SIGN = '(?:@|%40|%2540|=)';
/** Not in the middle of someone else's local part. */
const START_BOUNDARY = '(?:(?<![a-z0-9]\\.?)|(?<=%[0-9a-f]{2}))';

function toLiterals(text) {
  return [...text].map(character =>
    character === '.' ? '(?:\\.|%2E)' : character,
  );
}

/** A hosted address holds only letters, digits, dots and hyphens. */
function toPattern(address) {
  const {localPart, domainName} = splitAddress(address);
  return [
    ...toLiterals(localPart),
    OPTIONAL_SUBADDRESS + AT_SIGN,
    ...toLiterals(domainName),
  ].join(`(?:${INLINE_TAG}){0,4}`);
}

/** Returns a function that puts `aliasAddress` in place of `realAddresses` in text or sanitized HTML. */
export function createAddressReplacer(realAddresses, aliasAddress) {
  // The alias matches too, so that one which ends in a real address is left whole.
  const pattern = new RegExp(
    `${START_BOUNDARY}(?:${[aliasAddress, ...realAddresses].map(toPattern).join('|')})`,
    'gi',
  );
  // The tags inside a match are kept, and one of them can be a link to the address.
  return function replaceAddresses(text) {
    return text.replace(
      pattern,
      match =>
        aliasAddress +
        replaceAddresses((match.match(/<[^<>]*>/g) ?? []).join('')),
    );
  };
}
