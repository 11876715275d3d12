/** Printable ASCII in angle brackets (RFC 5322 section 3.6.4), short enough to index. */
const MESSAGE_ID_PATTERN = /<[!-;=?-~]{1,900}>/g;

/** The root and the nearest ancestors are enough to thread, as in RFC 5537 section 3.4.4. */
const MAX_REFERENCE_COUNT = 30;

export function extractMessageIds(text) {
  return text.match(MESSAGE_ID_PATTERN) ?? [];
}

export function trimReferenceIds(messageIds) {
  const [rootId, ...laterIds] = new Set(messageIds.filter(Boolean));
  return rootId ? [rootId, ...laterIds.slice(1 - MAX_REFERENCE_COUNT)] : [];
}
