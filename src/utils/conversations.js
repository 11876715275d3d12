import {getFirstName} from './names';

/** Returns `rows` newest first, with only the newest row of each conversation. */
export function sortConversations(rows) {
  const rowsByThreadId = new Map();
  const sortedRows = [...rows].sort(
    (a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt),
  );
  for (const row of sortedRows) {
    if (!rowsByThreadId.has(row.threadId)) {
      rowsByThreadId.set(row.threadId, row);
    }
  }
  return [...rowsByThreadId.values()];
}

/** Returns the list row of `thread` as `folder` shows it. */
export function summarizeThread({messages}, folder) {
  const newestMessage =
    messages.findLast(message => message.folder === folder) ?? messages.at(-1);
  const attachments = messages.flatMap(message => message.attachments);
  return {
    ...newestMessage,
    bodyHtml: undefined,
    attachments: undefined,
    isStarred: messages.some(message => message.isStarred),
    followUp: messages
      .map(message => message.followUp)
      .find(followUp => ['waiting', 'due'].includes(followUp?.status)),
    messageCount: messages.length,
    unreadCount: messages.filter(message => !message.isRead).length,
    attachmentCount: attachments.length,
    attachmentName: attachments[0]?.name ?? null,
  };
}

export function getDisplayName({displayNames}, address) {
  return (
    (Object.hasOwn(displayNames, address) && displayNames[address]) || address
  );
}

/** The first name, or the local part of an address that has no name. */
export function getShortName(message, address) {
  return (
    getFirstName(getDisplayName(message, address)) || address.split('@')[0]
  );
}

export function getRecipients({to, cc, bcc}) {
  return [...to, ...cc, ...bcc];
}

/** The other party: the sender of received mail, or the recipients of one's own. */
export function getCorrespondent(message) {
  const addresses =
    message.state === 'received'
      ? [message.fromAddress]
      : getRecipients(message);
  const address = addresses[0] ?? '';
  const name = getDisplayName(message, address);
  const shortNames = addresses.map(recipient =>
    getShortName(message, recipient ?? ''),
  );
  return {
    address,
    name,
    label: addresses.length > 1 ? shortNames.join(', ') : name,
  };
}

/** The subject without the "Re:" that replies add. */
export function getTopic({subject}) {
  return subject.replace(/^(re:\s*)+/i, '');
}
