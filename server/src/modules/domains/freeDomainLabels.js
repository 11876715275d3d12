import {MAX_DOMAIN_LABEL_LENGTH} from '@firmpost/common/limits/accounts';

/** Host names that the operator needs, and names that would pass for the operator. */
const RESERVED_LABELS = new Set(
  `abuse account accounts admin api app autoconfig autodiscover billing book bounce bounces cdn dkim
  dmarc firmpost ftp help hostmaster imap localhost login mail mta-sts mx mx1 mx2 no-reply noreply ns
  ns1 ns2 pop pop3 postmaster relay security sites smtp spf static status support webmail webmaster
  wpad www`.split(/\s+/),
);

const AFFIXES = [
  {suffix: 'hq'},
  {suffix: '-co'},
  {suffix: '-team'},
  {prefix: 'get'},
  {prefix: 'hello'},
  {suffix: '-studio'},
  {suffix: '-group'},
  {prefix: 'the'},
  {suffix: '-office'},
  {suffix: '-works'},
  ...Array.from({length: 40}, (_, index) => ({suffix: String(index + 2)})),
];

export function isReservedLabel(
  {freeDomainZone, mailHostname, publicUrl},
  label,
) {
  const operatorHostnames = [mailHostname, new URL(publicUrl).hostname];
  return (
    RESERVED_LABELS.has(label) ||
    operatorHostnames.some(hostname =>
      `.${hostname}`.endsWith(`.${label}.${freeDomainZone}`),
    )
  );
}

/** Valid labels that resemble `label`, best first. */
export function listSimilarLabels(label) {
  const labels = AFFIXES.map(({prefix = '', suffix = ''}) => {
    const stem = label
      .slice(0, MAX_DOMAIN_LABEL_LENGTH - prefix.length - suffix.length)
      .replace(/-+$/, '');
    return prefix + stem + suffix;
  });
  return [...new Set(labels)];
}
