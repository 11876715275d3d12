const ENVELOPE_WITH_SENDER =
  /(?:-|MAILER-DAEMON|\S{1,64}@\S{1,255})?(?: .{0,60})?/;
const ENVELOPE_WITH_DATE = /(?=.{0,300}\d:\d\d)(?=.{0,300}\d{4}).{1,360}/;

/**
 * Many programs do not escape "From " in a body, so such a line starts an entry only if it has a sender
 * or a date (RFC 4155 appendix A), and a header field follows it.
 */
const ENTRY_START = `(?=From (?:${ENVELOPE_WITH_SENDER.source}|${ENVELOPE_WITH_DATE.source})\\r?\\n[!-9;-~]{1,80}:)`;
const ENTRY_BOUNDARY_PATTERN = new RegExp(`\\n${ENTRY_START}`);

/** Editors can add a UTF-8 byte order mark or blank lines. */
const PREAMBLE_PATTERN = new RegExp(`^(?:\xEF\xBB\xBF)?\\s*${ENTRY_START}`);

/** Longer than the text that a boundary needs, so one that spans two chunks is found. */
const OVERLAP_LENGTH = 512;

/** Returns the byte offset of the first entry, or `undefined` if `firstChunk` does not start an mbox. */
export function findFirstEntryOffset(firstChunk) {
  return PREAMBLE_PATTERN.exec(firstChunk.toString('latin1'))?.[0].length;
}

/**
 * Yields `{text, byteCount}` for each entry of `chunks`, which start at one. `text` has one character
 * for each byte. It is null for an entry over `maxEntryBytes`, which is never held in memory.
 */
export async function* splitMbox(chunks, maxEntryBytes) {
  let entry = {text: '', byteCount: 0};
  let overlap = '';

  function appendText(text) {
    entry.byteCount += text.length;
    entry.text = entry.byteCount > maxEntryBytes ? null : entry.text + text;
  }

  for await (const chunk of chunks) {
    const parts = (overlap + chunk.toString('latin1')).split(
      ENTRY_BOUNDARY_PATTERN,
    );
    const unfinishedPart = parts.pop();
    for (const part of parts) {
      appendText(`${part}\n`);
      yield entry;
      entry = {text: '', byteCount: 0};
    }
    appendText(unfinishedPart.slice(0, -OVERLAP_LENGTH));
    overlap = unfinishedPart.slice(-OVERLAP_LENGTH);
  }
  appendText(overlap);
  if (entry.byteCount > 0) {
    yield entry;
  }
}
