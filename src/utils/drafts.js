import {extractText} from './html';
import {createUuid} from './uuid';

const SNIPPET_LENGTH = 160;

const EMPTY_FIELDS = {
  fromAddress: null,
  to: [],
  cc: [],
  bcc: [],
  displayNames: {},
  subject: '',
  bodyHtml: '',
  replyToMessageId: null,
  forwardMessageId: null,
  attachments: [],
  trackReceipt: false,
  followUpDays: null,
  followUpAt: null,
  proposedTimes: [],
};

/** Returns an editable draft with the draft fields of `source`, and new ids unless it has them. */
export function createDraft(source = {}) {
  const id = source.id ?? createUuid();
  const fields = Object.entries(EMPTY_FIELDS).map(([name, emptyValue]) => [
    name,
    source[name] ?? emptyValue,
  ]);
  return {
    id,
    threadId: source.threadId ?? id,
    // Undefined stands for the default signature, and null for none.
    signatureId: source.signatureId,
    ...Object.fromEntries(fields),
  };
}

function addSubjectPrefix(subject, prefix, existingPrefixPattern) {
  return existingPrefixPattern.test(subject)
    ? subject
    : `${prefix}: ${subject}`.trim();
}

/** The address that `message` reached or left from. Compose asks before it uses another. */
function getOwnAddress({state, deliveredTo, fromAddress}) {
  return state === 'received' ? deliveredTo : fromAddress;
}

function getPrimaryRecipients(message) {
  if (message.state !== 'received') {
    return message.to;
  }
  return message.replyTo.length > 0
    ? message.replyTo
    : [message.fromAddress].filter(Boolean);
}

/** The people that "Reply all" adds to a plain reply. */
export function getOtherParticipants(message, ownAddresses) {
  const excludedAddresses = [
    ...getPrimaryRecipients(message),
    ...ownAddresses,
    message.deliveredTo,
  ];
  const isOwnSubaddress = address =>
    ownAddresses.includes(address.replace(/\+[^@]*@/, '@'));
  return [...new Set([...message.to, ...message.cc])].filter(
    address =>
      !excludedAddresses.includes(address) && !isOwnSubaddress(address),
  );
}

export function createReplyDraft(
  message,
  ownAddresses,
  {isReplyAll = false} = {},
) {
  return createDraft({
    threadId: message.threadId,
    fromAddress: getOwnAddress(message),
    to: getPrimaryRecipients(message),
    cc: isReplyAll ? getOtherParticipants(message, ownAddresses) : [],
    displayNames: message.displayNames,
    subject: addSubjectPrefix(message.subject, 'Re', /^re:/i),
    replyToMessageId: message.id,
  });
}

/** Keeps blocked attachments too, so that Compose says why they cannot be sent. */
export function createForwardDraft(message) {
  return createDraft({
    fromAddress: getOwnAddress(message),
    subject: addSubjectPrefix(message.subject, 'Fwd', /^fwd?:/i),
    forwardMessageId: message.id,
    attachments: message.attachments,
  });
}

/** Returns a new draft with the content of `sentDraft`, addressed only to `failedAddresses`. */
export function createResendDraft(sentDraft, failedAddresses) {
  const hasFailed = address => failedAddresses.includes(address);
  return createDraft({
    ...sentDraft,
    id: null,
    threadId: sentDraft.replyToMessageId ? sentDraft.threadId : null,
    to: sentDraft.to.filter(hasFailed),
    cc: sentDraft.cc.filter(hasFailed),
    bcc: sentDraft.bcc.filter(hasFailed),
  });
}

export function isDraftEmpty({
  to,
  cc,
  bcc,
  attachments,
  proposedTimes,
  subject,
  bodyHtml,
}) {
  const parts = [
    to,
    cc,
    bcc,
    attachments,
    proposedTimes,
    subject.trim(),
    extractText(bodyHtml),
  ];
  return parts.every(part => part.length === 0);
}

/** Returns the list row of a command's draft, which the server has not stored yet. */
export function summarizeDraftCommand({
  payload: {draft},
  createdAt,
  rejection,
}) {
  const {bodyHtml, attachments, ...fields} = draft;
  return {
    ...fields,
    folder: 'drafts',
    state: 'draft',
    snippet: extractText(bodyHtml).slice(0, SNIPPET_LENGTH),
    receivedAt: new Date(createdAt).toISOString(),
    isRead: true,
    isStarred: false,
    messageCount: 1,
    unreadCount: 0,
    attachmentCount: attachments.length,
    attachmentName: attachments[0]?.name ?? null,
    rejection,
  };
}
