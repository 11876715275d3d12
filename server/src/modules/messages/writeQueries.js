import {sql} from 'kysely';
import {toExcludedColumns} from '../../db/expressions.js';
import {prepareQuery} from '../../db/prepareQuery.js';
import {NotFoundError} from '../../errors.js';

function upsertByMessageId(db, tableName, rows) {
  return db
    .insertInto(tableName)
    .values(rows)
    .onConflict(conflict =>
      conflict.column('messageId').doUpdateSet(toExcludedColumns(rows[0])),
    );
}

function toSearchRow({lexemeText, ...columns}) {
  return {
    ...columns,
    searchVector: sql`array_to_tsvector(string_to_array(${lexemeText}, ' '))`,
  };
}

function buildReferenceInsert({mailboxId, internetMessageIds, threadIds}) {
  return sql`(
    insert into thread_references (mailbox_id, internet_message_id, thread_id)
    select ${mailboxId}, * from unnest(${internetMessageIds}::text[], ${threadIds}::uuid[])
    on conflict do nothing
  )`;
}

const executeMessageUpsert = prepareQuery(
  (db, messages, contents, searchTexts, references) =>
    db
      .with('contentRows', query =>
        upsertByMessageId(query, 'messageContents', contents),
      )
      .with('searchRows', query =>
        upsertByMessageId(query, 'messageSearch', searchTexts.map(toSearchRow)),
      )
      .with('referenceRows', () => buildReferenceInsert(references))
      .insertInto('messages')
      .values(messages)
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(toExcludedColumns(messages[0]))
          .whereRef('messages.mailboxId', '=', 'excluded.mailboxId'),
      )
      .returning('id'),
);

/**
 * Writes each `{message, content, lexemes, threadKeys}` in one statement. Throws if an id belongs to
 * another mailbox, and relies on the resulting rollback to undo the other writes.
 */
export async function upsertMessageRows(db, mailboxId, entries) {
  const rows = await executeMessageUpsert(
    db,
    entries.map(entry => entry.message),
    entries.map(({message, content}) => ({...content, messageId: message.id})),
    entries.map(({message, lexemes}) => ({
      messageId: message.id,
      mailboxId,
      receivedAt: message.receivedAt,
      lexemeText: lexemes.join(' '),
    })),
    {
      mailboxId,
      internetMessageIds: entries.flatMap(entry => entry.threadKeys),
      threadIds: entries.flatMap(({message, threadKeys}) =>
        threadKeys.map(() => message.threadId),
      ),
    },
  );
  if (rows.length < entries.length) {
    throw new NotFoundError(
      'Message',
      entries.map(({message}) => message.id).join(', '),
    );
  }
}
