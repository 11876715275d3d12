import {DKIM_SELECTOR} from './dkimKeys.js';

/** The labels that each record's name has before the domain. */
export const RECORD_NAME_PREFIXES = {
  dkim: `${DKIM_SELECTOR}._domainkey`,
  dmarc: '_dmarc',
  website: 'www',
};

function normalizeHostname(hostname) {
  return hostname.toLowerCase().replace(/\.$/, '');
}

const NORMALIZERS_BY_TYPE = {
  MX: ({exchange, priority}) => ({
    exchange: normalizeHostname(exchange),
    priority,
  }),
  // RFC 7208 section 3.3 and RFC 6376 section 3.6.2.2 join the strings. jsonb cannot hold NUL.
  TXT: strings => strings.join('').replaceAll('\0', '').trim(),
  CNAME: normalizeHostname,
};

async function queryRecords(dnsResolver, name, type) {
  try {
    const records = await dnsResolver.resolveRecords(name, type);
    return {values: records.map(NORMALIZERS_BY_TYPE[type])};
  } catch (error) {
    const isNxdomain = error.code === 'ENOTFOUND';
    return {
      values: isNxdomain || error.code === 'ENODATA' ? [] : null,
      isNxdomain,
    };
  }
}

/** Queries every record of `domainName`. An answer is an array of values, or null when the query failed. */
export async function fetchDnsAnswers(dnsResolver, domainName) {
  const [mx, txt, dkim, dmarc, website] = await Promise.all([
    queryRecords(dnsResolver, domainName, 'MX'),
    queryRecords(dnsResolver, domainName, 'TXT'),
    queryRecords(
      dnsResolver,
      `${RECORD_NAME_PREFIXES.dkim}.${domainName}`,
      'TXT',
    ),
    queryRecords(
      dnsResolver,
      `${RECORD_NAME_PREFIXES.dmarc}.${domainName}`,
      'TXT',
    ),
    queryRecords(
      dnsResolver,
      `${RECORD_NAME_PREFIXES.website}.${domainName}`,
      'CNAME',
    ),
  ]);
  return {
    mx: mx.values,
    txt: txt.values,
    dkim: dkim.values,
    dmarc: dmarc.values,
    website: website.values,
    isNxdomain: Boolean(mx.isNxdomain && txt.isNxdomain),
  };
}
