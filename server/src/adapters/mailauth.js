import {Readable} from 'node:stream';
import {KIBIBYTE} from '@firmpost/common/units';
import {authenticate} from 'mailauth';
import {getDomain} from 'tldts';
import {iterateInSteps} from '../bufferSteps.js';
import {splitAddress} from '../mime/addresses.js';

const ENFORCING_POLICIES = ['quarantine', 'reject'];

/** Each costs a DNS query, and real mail has two or three. */
const MAX_SIGNATURE_COUNT = 10;

/** DKIM hashes this much in about a millisecond. Given a Buffer, mailauth would hash it all at once. */
const HASH_STEP_BYTES = 32 * KIBIBYTE;

/** Relaxed alignment (RFC 7489 section 3.1), which mailauth reports only for a domain that has a DMARC record. */
function passesAlignedCheck({spf, dkim}, fromAddress) {
  const getOrganization = domainName =>
    getDomain(domainName, {allowPrivateDomains: true}) ?? domainName;
  const signatures = dkim.results.filter(
    ({status}) => status.result === 'pass' && !status.underSized,
  );
  return [
    ...signatures.map(({signingDomain}) => signingDomain),
    ...(spf.status.result === 'pass' ? [spf.domain] : []),
  ]
    .map(getOrganization)
    .includes(getOrganization(splitAddress(fromAddress).domainName));
}

/**
 * Checks SPF, DKIM and DMARC. `failsDmarcPolicy` is whether the From domain's policy disowns the message, and
 * `authenticatedAddress` is the From address if it passes aligned SPF or DKIM, or else null.
 */
async function authenticateSender(
  {config, dnsResolver, logger},
  raw,
  {ip, helo, sender},
) {
  try {
    const results = await authenticate(
      Readable.from(iterateInSteps([raw], HASH_STEP_BYTES), {
        objectMode: false,
      }),
      {
        ip,
        helo,
        sender,
        mta: config.mailHostname,
        resolver: dnsResolver.resolveRecords,
        maxSignatures: MAX_SIGNATURE_COUNT,
        disableArc: true,
        disableBimi: true,
      },
    );
    const {
      dmarc,
      dkim: {headerFrom},
    } = results;
    // DMARC is not evaluated for several From domains, which a forger could use to avoid it.
    const failsDmarcPolicy = dmarc
      ? dmarc.status.result === 'fail' &&
        ENFORCING_POLICIES.includes(dmarc.policy)
      : headerFrom.length > 1;
    const isAuthenticated =
      !failsDmarcPolicy &&
      headerFrom.length === 1 &&
      passesAlignedCheck(results, headerFrom[0]);
    return {
      failsDmarcPolicy,
      authenticatedAddress: isAuthenticated
        ? headerFrom[0].toLowerCase()
        : null,
    };
  } catch (error) {
    // DNS failures are results, not errors. This is a malformed message, which is still delivered.
    logger.warn(
      {errorName: error.name, code: error.code},
      'Sender not authenticated',
    );
    return {failsDmarcPolicy: false, authenticatedAddress: null};
  }
}

/** `dependencies` is `{config, dnsResolver, logger}`. */
export function createSenderAuthenticator(dependencies) {
  return {
    authenticateSender: (raw, envelope) =>
      authenticateSender(dependencies, raw, envelope),
  };
}
