import {getZoneSigningKey} from '../../mime/composeSignedMessage.js';
import {DKIM_SELECTOR, decryptDkimKey} from './dkimKeys.js';
import {findVerifiedDomain} from './queries.js';

export function isInFreeDomainZone(config, domainName) {
  return `.${domainName}`.endsWith(`.${config.freeDomainZone}`);
}

/** Whether mail for `domainName` is delivered to this server. */
export async function isHostedDomain({config, db}, domainName) {
  return (
    isInFreeDomainZone(config, domainName) ||
    Boolean(await findVerifiedDomain(db, domainName))
  );
}

/** Resolves to the DKIM key for mail from `domainName`, as `{signingDomain, selector, privateKey}`. */
export async function getSigningKey({config, db}, domainName) {
  if (isInFreeDomainZone(config, domainName)) {
    return getZoneSigningKey(config);
  }
  const domain = await findVerifiedDomain(db, domainName);
  if (!domain) {
    throw new Error(`No DKIM key for domainName ${domainName}`);
  }
  return {
    signingDomain: domainName,
    selector: DKIM_SELECTOR,
    privateKey: decryptDkimKey(config, domain),
  };
}
