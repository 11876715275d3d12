// Each check takes the values of one DNS answer, and returns `{state, found}` and optionally the
// `value` to publish. `state` is `found`, `missing`, `mismatch` or `conflict`.
import {hasSpfInclude, isSpfRecord, mergeSpfRecords} from './spf.js';

export const VERIFICATION_PREFIX = 'firmpost-verification=';

function checkSingleRecord(found, isExpected) {
  if (found.length !== 1) {
    return {state: found.length === 0 ? 'missing' : 'conflict', found};
  }
  return {state: isExpected(found[0]) ? 'found' : 'mismatch', found};
}

/** Other hosts are accepted only as backups, which have a higher priority number. */
export function checkMx(records, mailHostname) {
  const ownRecords = records.filter(record => record.exchange === mailHostname);
  const ownPriority = Math.min(...ownRecords.map(record => record.priority));
  const preferredHosts = records
    .filter(
      record =>
        record.exchange !== mailHostname && record.priority <= ownPriority,
    )
    .map(record => record.exchange || '.');

  if (preferredHosts.length > 0) {
    return {
      state: ownRecords.length > 0 ? 'conflict' : 'mismatch',
      found: preferredHosts,
    };
  }
  return ownRecords.length > 0
    ? {state: 'found', found: [mailHostname]}
    : {state: 'missing', found: []};
}

export function checkSpf(texts, includeDomain) {
  const {state, found} = checkSingleRecord(texts.filter(isSpfRecord), text =>
    hasSpfInclude(text, includeDomain),
  );
  return {
    state,
    found,
    value: state === 'found' ? found[0] : mergeSpfRecords(found, includeDomain),
  };
}

/** The tag list of RFC 6376 section 3.2. */
function parseTags(text) {
  const tags = text.replace(/\s/g, '').split(';');
  return Object.fromEntries(tags.map(tag => tag.split(/=(.*)/)));
}

export function checkDkim(texts, publicKey) {
  return checkSingleRecord(texts, text => {
    const {v: version = 'DKIM1', k: keyType = 'rsa', p: key} = parseTags(text);
    return version === 'DKIM1' && keyType === 'rsa' && key === publicKey;
  });
}

/** Several accounts can have a token in the same answer. */
export function checkVerification(texts, token) {
  const found = texts
    .map(text => text.toLowerCase())
    .filter(text => text.startsWith(VERIFICATION_PREFIX));
  if (found.includes(VERIFICATION_PREFIX + token)) {
    return {state: 'found', found};
  }
  return {state: found.length > 0 ? 'mismatch' : 'missing', found};
}

/** Any existing policy is kept. */
export function checkDmarc(texts) {
  const policies = texts.filter(text => parseTags(text).v === 'DMARC1');
  const result = checkSingleRecord(policies, text =>
    Boolean(parseTags(text).p),
  );
  return result.state === 'found' ? {...result, value: policies[0]} : result;
}

export function checkCname(targets, expectedTarget) {
  return checkSingleRecord(targets, target => target === expectedTarget);
}
