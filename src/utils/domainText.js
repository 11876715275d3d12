import {MAX_DOMAIN_LABEL_LENGTH} from '@firmpost/common/limits/accounts';

/** One line on how far the setup of `domain` has come. */
export function summarizeDomain(t, domain) {
  if (domain.source === 'free') {
    return t('domains.summary.free');
  }
  const requiredRecords = domain.records.filter(record => record.isRequired);
  const totalCount = requiredRecords.length;
  const foundCount = requiredRecords.filter(record => record.ok).length;
  if (!domain.checkedAt) {
    return t('domains.summary.unchecked', {totalCount});
  }
  return foundCount === totalCount
    ? t('domains.summary.allFound')
    : t('domains.summary.someFound', {foundCount, totalCount});
}

/** What the last check found and what to change, or null when there is nothing to fix. */
export function getRecordAdvice(t, {kind, state, found, isRequired}) {
  if (!isRequired || state === 'found' || state === 'unchecked') {
    return null;
  }
  const key = `domains.records.advice.${state}`;
  return t([`${key}_${kind}`, key], {found: found.join(', ')});
}

/** The records of `domain` as a message for whoever runs its DNS. */
export function formatRecordsMessage(t, domain) {
  const formatRecord = record =>
    ['type', 'host', 'priority', 'value']
      .filter(field => record[field] !== undefined)
      .map(field => `${t(`domains.records.${field}`)}: ${record[field]}`)
      .join('\n');
  return [
    t('domains.records.shareIntro', {domain: domain.name}),
    ...domain.records.filter(record => record.isRequired).map(formatRecord),
    `${t('domains.records.optional')}:`,
    // The website's CNAME is left out, since adding it would replace an existing website.
    ...domain.records
      .filter(record => record.kind === 'dmarc')
      .map(formatRecord),
  ].join('\n\n');
}

/** Returns the Latin letters and digits of `businessName`, without accents. */
export function suggestDomainLabel(businessName) {
  return businessName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
    .slice(0, MAX_DOMAIN_LABEL_LENGTH);
}
