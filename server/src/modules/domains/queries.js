import {sql} from 'kysely';
import {isAnyOf} from '../../db/expressions.js';

const DOMAIN_COLUMNS = [
  'id',
  'name',
  'source',
  'status',
  sql`verified_at is not null`.as('isOwned'),
];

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

/** An account's first domain is its primary one. Resolves to `undefined` when a unique index rejects the row. */
export function insertDomain(db, domain) {
  const isPrimary = sql`not exists (select from domains where account_id = ${domain.accountId})`;
  return db
    .insertInto('domains')
    .values({...domain, isPrimary})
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
    .where('isPrimary', '=', true)
    .executeTakeFirst();
}

export function findVerifiedDomain(db, name) {
  return db
    .selectFrom('domains')
    .selectAll()
    .where('name', '=', name)
    .where('verifiedAt', 'is not', null)
    .executeTakeFirst();
}

function selectDomains(db) {
  const isOwnedElsewhere = sql`exists (
    select from domains other
    where other.name = domains.name and other.id <> domains.id and other.verified_at is not null
  )`;
  return db
    .selectFrom('domains')
    .selectAll()
    .select(isOwnedElsewhere.as('isOwnedElsewhere'));
}

export function listAccountDomains(db, accountId) {
  return selectDomains(db)
    .where('accountId', '=', accountId)
    .orderBy('createdAt')
    .execute();
}

export function findDomain(db, accountId, domainId) {
  return selectDomains(db)
    .where('accountId', '=', accountId)
    .where('id', '=', domainId)
    .executeTakeFirst();
}

export function lockDomain(db, accountId, domainId) {
  return selectDomains(db)
    .where('accountId', '=', accountId)
    .where('id', '=', domainId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Serializes ownership decisions between all the accounts that claim `name`. */
export async function lockDomainName(db, name) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`domain ${name}`}, 0))`.execute(
    db,
  );
}

export async function updateDomain(db, domainId, fields) {
  await db
    .updateTable('domains')
    .set(fields)
    .where('id', '=', domainId)
    .execute();
}

export async function deleteDomain(db, domainId) {
  await db.deleteFrom('domains').where('id', '=', domainId).execute();
}

export async function setPrimaryDomain(db, accountId, domainId) {
  await db
    .updateTable('domains')
    .set({isPrimary: false})
    .where('accountId', '=', accountId)
    .where('isPrimary', '=', true)
    .execute();
  await updateDomain(db, domainId, {isPrimary: true});
}
