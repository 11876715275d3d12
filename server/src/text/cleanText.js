/** Makes untrusted text storable: PostgreSQL rejects NUL, and its JSON types a lone surrogate. */
export function cleanText(text, maxLength) {
  return text.slice(0, maxLength).replaceAll('\0', '').toWellFormed();
}

/** Also collapses white space and drops bidirectional overrides, which can disguise a name. */
export function cleanLine(text, maxLength) {
  const line = text
    .replace(/[\0\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return cleanText(line, maxLength);
}
