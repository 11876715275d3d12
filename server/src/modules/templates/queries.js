import {sql} from 'kysely';

const TEMPLATE_COLUMNS = [
  'id',
  sql`false`.as('preloaded'),
  'name',
  'subject',
  'bodyHtml',
];

export function listTemplateRows(db, mailboxId) {
  return db
    .selectFrom('templates')
    .select(TEMPLATE_COLUMNS)
    .where('mailboxId', '=', mailboxId)
    .orderBy(sql`lower(name)`)
    .orderBy('id')
    .execute();
}

export async function countTemplates(db, mailboxId) {
  const {count} = await db
    .selectFrom('templates')
    .select(db.fn.countAll().as('count'))
    .where('mailboxId', '=', mailboxId)
    .executeTakeFirstOrThrow();
  return count;
}

export function insertTemplate(db, template) {
  return db
    .insertInto('templates')
    .values(template)
    .returning(TEMPLATE_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function updateTemplateRow(db, key, fields) {
  return db
    .updateTable('templates')
    .set(fields)
    .where(({and}) => and(key))
    .returning(TEMPLATE_COLUMNS)
    .executeTakeFirst();
}

export function deleteTemplateRow(db, key) {
  return db
    .deleteFrom('templates')
    .where(({and}) => and(key))
    .returning('id')
    .executeTakeFirst();
}

export async function reassignTemplates(db, sourceMailboxId, targetMailboxId) {
  await db
    .updateTable('templates')
    .set({mailboxId: targetMailboxId})
    .where('mailboxId', '=', sourceMailboxId)
    .execute();
}
