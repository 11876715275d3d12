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

/** The Message-ID under which a message that has none, such as a draft, is exported. */
export function formatExportedMessageId(messageId, hostname) {
  return `<${messageId}@${hostname}>`;
}

/** The inverse of `formatExportedMessageId`. Returns `null` for a Message-ID of another form. */
export function parseExportedMessageId(internetMessageId) {
  return (
    /^<([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})@/.exec(
      internetMessageId,
    )?.[1] ?? null
  );
}
