/** The pages are in English. A guest who reads another language gets its day-first, 24-hour variant. */
export function getGuestLocale({headers}) {
  const acceptLanguage = headers['accept-language'] ?? '*';
  if (!/^(en\b|\*)/i.test(acceptLanguage)) {
    return 'en-GB';
  }
  const region = acceptLanguage.match(/^en-([a-z]{2})\b/i)?.[1] ?? 'US';
  return `en-${region.toUpperCase()}`;
}
