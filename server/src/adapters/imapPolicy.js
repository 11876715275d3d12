import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

function isPublicAddress(text) {
  const address = ipaddr.parse(text);
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE))
  );
}

/** Which IMAP servers an import may reach: public ones, with a certificate that Node trusts. */
export const PUBLIC_IMAP_POLICY = {
  isAddressAllowed: isPublicAddress,
  tlsOptions: {},
};
