import {isAnyOf} from '../../db/expressions.js';

const DOMAIN_COLUMNS = ['id', 'name', 'source', 'status'];

export async function listIssuedNames(db, names) {
  const rows = await db
    .selectFrom('issuedFreeDomains')
    .select('name')
    .where(isAnyOf('name', names))
    .execute();
  return rows.map(row => row.name);
}

/** Resolves to `false` when `name` was issued before. */
export async function insertIssuedName(db, name) {
  const row = await db
    .insertInto('issuedFreeDomains')
    .values({name})
    .onConflict(conflict => conflict.doNothing())
    .returning('name')
    .executeTakeFirst();
  return Boolean(row);
}

/** Resolves to `undefined` when a unique index rejects the row. */
export function insertDomain(db, domain) {
  return db
    .insertInto('domains')
    .values(domain)
    .onConflict(conflict => conflict.doNothing())
    .returning(DOMAIN_COLUMNS)
    .executeTakeFirst();
}

/** The domain that the account's new mailboxes are created on. */
export function findAccountDomain(db, accountId) {
  return db
    .selectFrom('domains')
    .select(DOMAIN_COLUMNS)
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .executeTakeFirst();
}

export function findVerifiedDomain(db, name) {
  return db
    .selectFrom('domains')
    .select(DOMAIN_COLUMNS)
    .where('name', '=', name)
    .where('verifiedAt', 'is not', null)
    .executeTakeFirst();
}
