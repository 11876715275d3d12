import {sql} from 'kysely';

export function findPage(db, mailboxId) {
  return db
    .selectFrom('bookingPages')
    .selectAll()
    .where('mailboxId', '=', mailboxId)
    .executeTakeFirst();
}

export async function upsertPage(db, mailboxId, settings) {
  const row = {...settings, windows: JSON.stringify(settings.windows)};
  await db
    .insertInto('bookingPages')
    .values({...row, mailboxId})
    .onConflict(conflict => conflict.column('mailboxId').doUpdateSet(row))
    .execute();
}

export async function findSlugOwnerId(db, slug) {
  const row = await db
    .selectFrom('bookingSlugs')
    .select('mailboxId')
    .where('slug', '=', slug)
    .executeTakeFirst();
  return row?.mailboxId;
}

/** Resolves to `undefined` when another mailbox has the slug. */
export function upsertSlug(db, {slug, mailboxId}) {
  const claimedAt = sql`clock_timestamp()`;
  return db
    .insertInto('bookingSlugs')
    .values({slug, mailboxId, claimedAt})
    .onConflict(conflict =>
      conflict
        .column('slug')
        .doUpdateSet({claimedAt})
        .where('bookingSlugs.mailboxId', '=', mailboxId),
    )
    .returning('slug')
    .executeTakeFirst();
}

export async function deleteOldestSlugs(db, mailboxId, keptCount) {
  const oldestSlugs = db
    .selectFrom('bookingSlugs')
    .select('slug')
    .where('mailboxId', '=', mailboxId)
    .orderBy('claimedAt', 'desc')
    .offset(keptCount);
  await db
    .deleteFrom('bookingSlugs')
    .where('slug', 'in', oldestSlugs)
    .execute();
}

export async function transferSlugs(db, sourceMailboxId, targetMailboxId) {
  await db
    .updateTable('bookingSlugs')
    .set({mailboxId: targetMailboxId})
    .where('mailboxId', '=', sourceMailboxId)
    .execute();
}

export async function getBusinessName(db, mailboxId) {
  const {name} = await db
    .selectFrom('mailboxes')
    .innerJoin('accounts', 'accounts.id', 'mailboxes.accountId')
    .select('accounts.name')
    .where('mailboxes.id', '=', mailboxId)
    .executeTakeFirstOrThrow();
  return name;
}
