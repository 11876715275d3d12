import {findVerifiedDomain, listRecords} from '../domains/index.js';

/** The host name that serves a domain's site, or null until its CNAME record points here. */
function getSiteHostname(config, domain) {
  if (domain.source === 'free') {
    return domain.name;
  }
  const record = listRecords(config, domain).find(
    ({kind}) => kind === 'website',
  );
  return record.ok ? record.name : null;
}

export function getDirectUrl({publicUrl}, domain) {
  return `${publicUrl}/sites/${domain.name}`;
}

export function getSiteUrl(config, domain) {
  const hostname = getSiteHostname(config, domain);
  return hostname ? `https://${hostname}` : getDirectUrl(config, domain);
}

/** A request for `www.` proves its CNAME record, so it is served without waiting for the next DNS check. */
export async function findDomainByHostname(db, hostname) {
  const name = hostname.toLowerCase().replace(/\.$/, '');
  const isWww = name.startsWith('www.');
  const domain = await findDomainByName(
    db,
    isWww ? name.slice('www.'.length) : name,
  );
  return domain?.source === (isWww ? 'connected' : 'free') ? domain : undefined;
}

export async function findDomainByName(db, name) {
  return /^[\w.-]+$/.test(name)
    ? findVerifiedDomain(db, name.toLowerCase())
    : undefined;
}
