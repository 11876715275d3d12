import {sql} from 'kysely';
import {selectMailboxes} from '../mailboxes/index.js';

const CONTENT_COLUMNS = [
  'design',
  'businessName',
  'tagline',
  'about',
  'logoId',
  'contactMailboxId',
];

/** `stage` is `draft` or `published`. */
export function findContent(db, accountId, stage) {
  return db
    .selectFrom('websites')
    .select(CONTENT_COLUMNS)
    .where(({and}) => and({accountId, stage}))
    .executeTakeFirst();
}

export async function upsertContent(db, accountId, stage, content) {
  await db
    .insertInto('websites')
    .values({accountId, stage, ...content})
    .onConflict(conflict =>
      conflict.columns(['accountId', 'stage']).doUpdateSet(content),
    )
    .execute();
}

export async function deleteContent(db, accountId, stage) {
  await db
    .deleteFrom('websites')
    .where(({and}) => and({accountId, stage}))
    .execute();
}

/** The mailbox `preferredId` while it is in use, and otherwise that of the longest-serving admin. */
export function findContactMailbox(db, accountId, preferredId) {
  return selectMailboxes(db)
    .where('mailboxes.accountId', '=', accountId)
    .where('users.deletionRequestedAt', 'is', null)
    .orderBy(sql`mailboxes.id is distinct from ${preferredId}`)
    .orderBy(sql`users.role <> 'admin'`)
    .orderBy('mailboxes.createdAt')
    .limit(1)
    .executeTakeFirst();
}

export function insertLogo(db, accountId, content) {
  return db
    .insertInto('websiteLogos')
    .values({accountId, content})
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findLogo(db, logoId) {
  return db
    .selectFrom('websiteLogos')
    .innerJoin('accounts', 'accounts.id', 'websiteLogos.accountId')
    .select(['accountId', 'content'])
    .where('websiteLogos.id', '=', logoId)
    .where('accounts.deletionRequestedAt', 'is', null)
    .executeTakeFirst();
}

export async function deleteUnusedLogos(db, accountId) {
  await db
    .deleteFrom('websiteLogos')
    .where('accountId', '=', accountId)
    .where(
      sql`not exists (select from websites where logo_id = website_logos.id)`,
    )
    .execute();
}
