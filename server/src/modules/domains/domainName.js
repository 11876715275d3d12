import {domainToASCII} from 'node:url';
import {isDomainName} from '@firmpost/common/schemas/domains';
import {getDomain as getRegistrableDomain} from 'tldts';
import {InvalidInputError} from '../../errors.js';
import {isInFreeDomainZone} from './hostedDomains.js';

/** Returns `text` in punycode. Rejects IP addresses, public suffixes such as co.uk, and the operator's zone. */
export function parseConnectedDomainName(config, text) {
  const name = domainToASCII(text);
  if (!isDomainName(name) || !getRegistrableDomain(name)) {
    throw new InvalidInputError(
      'domain_invalid',
      'name is not a registrable domain',
      {field: 'name'},
    );
  }
  if (isInFreeDomainZone(config, name)) {
    throw new InvalidInputError(
      'domain_reserved',
      'name is in the free-domain zone',
      {field: 'name'},
    );
  }
  return name;
}
