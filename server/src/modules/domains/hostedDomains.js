import {getZoneSigningKey} from '../../mime/composeSignedMessage.js';
import {findVerifiedDomain} from './queries.js';

function isInFreeDomainZone(config, domainName) {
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
export async function getSigningKey({config}, domainName) {
  if (!isInFreeDomainZone(config, domainName)) {
    throw new Error(`No DKIM key for domainName ${domainName}`);
  }
  return getZoneSigningKey(config);
}
