import {sql} from 'kysely';
import {SUMMARY_FIELDS} from './summary.js';

const TOTAL_FIELDS = [
  'messageCount',
  'unreadCount',
  'isStarred',
  'attachmentCount',
  'attachmentName',
];
const TIME_FIELDS = ['receivedAt', 'sentAt', 'sendAt'];

/** The format of `Date.prototype.toJSON`. */
function formatTime(column) {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function selectFields(tableName, fields) {
  return Object.fromEntries(
    fields.map(field => {
      const column = `${tableName}.${field}`;
      return [
        field,
        TIME_FIELDS.includes(field) ? formatTime(column) : sql.ref(column),
      ];
    }),
  );
}

/** The aliases are raw, which keeps Kysely from changing their case. */
function buildJsonObject(expressionsByKey) {
  const columns = Object.entries(expressionsByKey).map(
    ([key, expression]) => sql`${expression} as ${sql.raw(`"${key}"`)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(columns)}) as fields)`;
}

const FOLLOW_UP_JSON = sql`(
  select ${buildJsonObject({
    id: sql.ref('awaited.id'),
    dueAt: formatTime('awaited.followUpDueAt'),
    status: sql.ref('awaited.followUpStatus'),
  })}
  from messages as awaited where awaited.id = conversations.follow_up_id
)`;

/**
 * A list item as JSON text: the summary of a row of `messages`, with the totals and the open follow-up of a
 * row of `conversations`. It is stored in `conversations.item_json`, so a change to it needs a migration
 * that rewrites that column.
 */
export const LIST_ITEM_JSON = sql`${buildJsonObject({
  ...selectFields('messages', SUMMARY_FIELDS),
  ...selectFields('conversations', TOTAL_FIELDS),
  followUp: FOLLOW_UP_JSON,
})}::text`;
