/** Matches Takeout labels, IMAP special uses (RFC 6154) and common folder names. The first match wins. */
const LABEL_PATTERNS = {
  trash: /^\\?(trash|bin|deleted (items|messages))$/i,
  spam: /^\\?(spam|junk( e-?mail)?)$/i,
  drafts: /^\\?drafts?$/i,
  archive: /^\\?archive$/i,
  sent: /^\\?sent( (items|mail|messages))?$/i,
  inbox: /^\\?inbox$/i,
};

/** Returns the `folder` and `state` of an imported message. Labels that match no folder mean Archive. */
export function mapLabels({labels, isDeleted}) {
  const folders = Object.keys(LABEL_PATTERNS).filter(name =>
    labels.some(label => LABEL_PATTERNS[name].test(label)),
  );
  const folder = isDeleted ? 'trash' : (folders[0] ?? 'archive');
  if (folder === 'spam') {
    return {folder, state: 'received'};
  }
  if (folders.includes('drafts')) {
    return {folder, state: 'draft'};
  }
  return {folder, state: folders.includes('sent') ? 'sent' : 'received'};
}
