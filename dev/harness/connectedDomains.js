import {
  connectDomain,
  verifyDomain,
} from '../../server/src/modules/domains/index.js';

export const REQUIRED_RECORD_KINDS = ['mx', 'spf', 'dkim', 'verification'];

/** RFC 1035 section 3.3 limits each string of a TXT record to 255 bytes. */
const TXT_STRING_PATTERN = /.{1,255}/g;

/** SPF and verification records share a name and a type, and differ in the tag before `=`. */
async function listUnrelatedRecords(dnsResolver, {name, type, value}) {
  if (type !== 'TXT') {
    return [];
  }
  const [tag] = value.split('=');
  const records = await dnsResolver.resolveRecords(name, type).catch(() => []);
  return records.filter(([text]) => !text.startsWith(`${tag}=`));
}

/** Publishes one of a domain's `records` in the fake DNS, in place of any of the same kind. */
export async function publishRecord(dnsResolver, record) {
  const {name, type, value, priority} = record;
  const data = {
    MX: {exchange: value, priority},
    TXT: value.match(TXT_STRING_PATTERN),
    CNAME: value,
  }[type];
  dnsResolver.setRecords(name, type, [
    ...(await listUnrelatedRecords(dnsResolver, record)),
    data,
  ]);
}

export async function removeRecord(dnsResolver, record) {
  dnsResolver.setRecords(
    record.name,
    record.type,
    await listUnrelatedRecords(dnsResolver, record),
  );
}

export async function isRecordPublished(dnsResolver, {name, type, value}) {
  const records = await dnsResolver.resolveRecords(name, type).catch(() => []);
  return records.some(
    data => (data.exchange ?? [data].flat().join('')) === value,
  );
}

export async function publishRecords(
  dnsResolver,
  domain,
  kinds = REQUIRED_RECORD_KINDS,
) {
  for (const record of domain.records.filter(({kind}) =>
    kinds.includes(kind),
  )) {
    await publishRecord(dnsResolver, record);
  }
}

/** Connects `name`. If any `publishedKinds` are given, publishes those records and verifies it. */
export async function createConnectedDomain(
  context,
  accountId,
  name,
  publishedKinds = REQUIRED_RECORD_KINDS,
) {
  const domain = await connectDomain(context, accountId, name);
  await publishRecords(context.dnsResolver, domain, publishedKinds);
  return publishedKinds.length > 0
    ? verifyDomain(context, accountId, domain.id)
    : domain;
}
