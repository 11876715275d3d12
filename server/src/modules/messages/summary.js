/** The fields that every message has in the API. Each is also a column of `messages`. */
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
];

export function serializeSummary(message) {
  return Object.fromEntries(
    SUMMARY_FIELDS.map(field => [field, message[field]]),
  );
}
