import {pickFields} from '../../pickFields.js';

/** The columns of `messages` that every message has as fields in the API. */
export const SUMMARY_FIELDS = [
  'id',
  'threadId',
  'folder',
  'state',
  'fromAddress',
  'to',
  'cc',
  'bcc',
  'displayNames',
  'subject',
  'snippet',
  'receivedAt',
  'sentAt',
  'sendAt',
  'isRead',
  'isStarred',
  'trackReceipt',
  'openCount',
];

/** A follow-up is two columns of its message, and has that message's id. */
export function serializeFollowUp(messageId, {followUpDueAt, followUpStatus}) {
  return followUpStatus
    ? {id: messageId, dueAt: followUpDueAt, status: followUpStatus}
    : null;
}

export function serializeSummary(message) {
  return {
    ...pickFields(message, SUMMARY_FIELDS),
    followUp: serializeFollowUp(message.id, message),
  };
}
