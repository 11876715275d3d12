import {ISOLATED_FOLDERS} from '@firmpost/common/folders';
import {getDisplayName, getRecipients} from './conversations';
import {extractText} from './html';

const FILTERS = {
  unread: row => row.unreadCount > 0,
  starred: row => row.isStarred,
  attachments: row => row.attachmentCount > 0,
  opened: row => row.openCount > 0,
  waiting: row => Boolean(row.followUp),
};
const OPERATOR_FILTERS = new Map([
  ['is:unread', FILTERS.unread],
  ['has:attachment', FILTERS.attachments],
]);

function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function describeAddresses(message, addresses) {
  return addresses
    .map(address => `${address} ${getDisplayName(message, address)}`)
    .join(' ');
}

/** `message` is a list row, or a full message with its body and attachments. */
function getFieldText(message, field) {
  const from = describeAddresses(message, [message.fromAddress]);
  const to = describeAddresses(message, getRecipients(message));
  if (field) {
    return {from, to}[field];
  }
  const fileNames = message.attachments?.map(({name}) => name) ?? [
    message.attachmentName,
  ];
  const body = message.bodyHtml
    ? extractText(message.bodyHtml)
    : message.snippet;
  return [from, to, message.subject, body, ...fileNames].join(' ');
}

function matchesTerm(row, messages, term) {
  if (OPERATOR_FILTERS.has(term)) {
    return OPERATOR_FILTERS.get(term)(row);
  }
  const [, field, word] = /^(?:(from|to):)?(.*)$/.exec(term);
  return [row, ...messages].some(message =>
    foldText(getFieldText(message, field)).includes(word),
  );
}

/** Returns the `rows` that belong in `view`, as the server would. `threads` adds their full text. */
export function findMatchingRows(rows, threads, {folder, filter, q = ''}) {
  const messagesByThreadId = new Map(
    threads.map(({id, messages}) => [id, messages]),
  );
  const terms = foldText(q)
    .split(/[\s"]+/)
    .filter(Boolean);
  return rows
    .filter(row =>
      folder ? row.folder === folder : !ISOLATED_FOLDERS.includes(row.folder),
    )
    .filter(row => !filter || FILTERS[filter](row))
    .filter(row =>
      terms.every(term =>
        matchesTerm(row, messagesByThreadId.get(row.threadId) ?? [], term),
      ),
    );
}
