import {getSubdomain} from 'tldts';
import {RECORD_NAME_PREFIXES} from './dnsAnswers.js';
import {
  checkCname,
  checkDkim,
  checkDmarc,
  checkMx,
  checkSpf,
  checkVerification,
  VERIFICATION_PREFIX,
} from './recordChecks.js';
import {mergeSpfRecords} from './spf.js';

const MX_PRIORITY = 10;
const OPTIONAL_KINDS = ['dmarc', 'website'];

/** `answerKey` selects the part of `fetchDnsAnswers`' result that `checkValues` receives. */
function listExpectedRecords(
  {mailHostname, freeDomainZone},
  {dkimPublicKey, verificationToken},
) {
  const spfDomain = `spf.${freeDomainZone}`;
  const websiteHostname = `sites.${freeDomainZone}`;
  return [
    {
      kind: 'mx',
      type: 'MX',
      value: mailHostname,
      priority: MX_PRIORITY,
      answerKey: 'mx',
      checkValues: values => checkMx(values, mailHostname),
    },
    {
      kind: 'spf',
      type: 'TXT',
      value: mergeSpfRecords([], spfDomain),
      answerKey: 'txt',
      checkValues: values => checkSpf(values, spfDomain),
    },
    {
      kind: 'dkim',
      type: 'TXT',
      value: `v=DKIM1; k=rsa; p=${dkimPublicKey}`,
      answerKey: 'dkim',
      checkValues: values => checkDkim(values, dkimPublicKey),
    },
    {
      kind: 'verification',
      type: 'TXT',
      value: VERIFICATION_PREFIX + verificationToken,
      answerKey: 'txt',
      checkValues: values => checkVerification(values, verificationToken),
    },
    {
      kind: 'dmarc',
      type: 'TXT',
      value: 'v=DMARC1; p=none',
      answerKey: 'dmarc',
      checkValues: checkDmarc,
    },
    {
      kind: 'website',
      type: 'CNAME',
      value: websiteHostname,
      answerKey: 'website',
      checkValues: values => checkCname(values, websiteHostname),
    },
  ];
}

function joinLabels(...labels) {
  return labels.filter(Boolean).join('.');
}

/** The records that `domain` needs, each with its state according to `domain.dnsAnswers`. */
export function listRecords(config, domain) {
  if (domain.source === 'free') {
    return [];
  }
  // DNS editors take a host relative to the registered domain.
  const subdomain = getSubdomain(domain.name, {allowPrivateDomains: true});
  const unansweredResult = {
    state: domain.dnsAnswers ? 'lookup_failed' : 'unchecked',
    found: [],
  };

  return listExpectedRecords(config, domain).map(
    ({answerKey, checkValues, ...record}) => {
      const values = domain.dnsAnswers?.[answerKey];
      const result = values ? checkValues(values) : unansweredResult;
      return {
        ...record,
        ...result,
        name: joinLabels(RECORD_NAME_PREFIXES[record.kind], domain.name),
        host: joinLabels(RECORD_NAME_PREFIXES[record.kind], subdomain) || '@',
        isRequired: !OPTIONAL_KINDS.includes(record.kind),
        ok: result.state === 'found',
      };
    },
  );
}

export function listRequiredRecords(config, domain) {
  return listRecords(config, domain).filter(record => record.isRequired);
}
