// RFC 7208.
const ALL_PATTERN = /^[+~?-]?all$/;

export function isSpfRecord(text) {
  return /^v=spf1(\s|$)/i.test(text);
}

/** Evaluation stops at `all` (section 5.1), and `redirect` applies only without it (section 6.1). */
function parseSpfRecord(text) {
  const terms = text.toLowerCase().split(/\s+/).slice(1);
  const all = terms.find(term => ALL_PATTERN.test(term));
  const reachableTerms = all ? terms.slice(0, terms.indexOf(all)) : terms;
  return {
    all,
    mechanisms: reachableTerms.filter(term => !/^[\w.-]+=/.test(term)),
    redirect: all
      ? undefined
      : terms.find(term => term.startsWith('redirect=')),
  };
}

export function hasSpfInclude(text, includeDomain) {
  const {mechanisms, redirect} = parseSpfRecord(text);
  return (
    redirect === `redirect=${includeDomain}` ||
    mechanisms.some(
      mechanism =>
        mechanism.replace(/^\+|\.$/g, '') === `include:${includeDomain}`,
    )
  );
}

/** Returns one record that allows `includeDomain` and every sender that `texts` allow. */
export function mergeSpfRecords(texts, includeDomain) {
  const records = texts.map(parseSpfRecord);
  const include = `include:${includeDomain}`;
  const lastTerm =
    records.map(record => record.all ?? record.redirect).find(Boolean) ??
    '~all';
  const mechanisms = records
    .flatMap(record => record.mechanisms)
    .filter(mechanism => !mechanism.endsWith(include));
  const redirectIncludes = records
    .filter(({redirect}) => redirect && redirect !== lastTerm)
    .map(({redirect}) => redirect.replace('redirect=', 'include:'));
  return [
    'v=spf1',
    ...new Set([...mechanisms, ...redirectIncludes, include]),
    lastTerm,
  ].join(' ');
}
