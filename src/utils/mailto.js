import {encode} from 'html-entities';
import {createDraft} from './drafts';
import {addRecipients, parseRecipients} from './recipients';

function decodeComponent(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns the draft that a `mailto:` URL (RFC 6068) describes. */
export function createMailtoDraft(url) {
  const [, path, query] = /^mailto:([^?]*)\??(.*)/is.exec(url);
  const getParameter = name =>
    decodeComponent(
      new RegExp(`(?:^|&)${name}=([^&]*)`, 'i').exec(query)?.[1] ?? '',
    );
  const bodyLines = getParameter('body').split(/\r?\n/).filter(Boolean);
  const draft = createDraft({
    subject: getParameter('subject').replace(/\s+/g, ' '),
    bodyHtml: bodyLines.map(line => `<p>${encode(line)}</p>`).join(''),
  });
  const to = parseRecipients(`${decodeComponent(path)},${getParameter('to')}`);
  return addRecipients(
    addRecipients(draft, 'to', to),
    'cc',
    parseRecipients(getParameter('cc')),
  );
}
