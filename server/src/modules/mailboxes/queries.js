import {sql} from 'kysely';
import {prepareQuery} from '../../db/prepareQuery.js';
import {isMailboxFull} from '../storage/index.js';

const FULL_ADDRESS = sql`addresses.local_part || '@' || domains.name`.as(
  'address',
);

/** Read with the recipient, so that delivery needs no query of its own for it. */
const HAS_OUT_OF_OFFICE_PERIOD =
  sql`exists (select from out_of_office_periods where mailbox_id = mailboxes.id)`.as(
    'hasOutOfOfficePeriod',
  );

const IS_FULL = isMailboxFull(sql.ref('mailboxes.id')).as('isFull');

function selectAssignedAddresses(db) {
  return db
    .selectFrom('addresses')
    .innerJoin('domains', 'domains.id', 'addresses.domainId')
    .innerJoin('mailboxes', 'mailboxes.id', 'addresses.mailboxId')
    .select(FULL_ADDRESS);
}

function selectPrimaryAddresses(db) {
  return selectAssignedAddresses(db)
    .innerJoin('users', 'users.id', 'mailboxes.userId')
    .where('addresses.kind', '=', 'primary');
}

/** A query for `{id, localPart, displayName, role, address}` that joins `mailboxes` and `users`. */
export function selectMailboxes(db) {
  return selectPrimaryAddresses(db).select([
    'mailboxes.id',
    'addresses.localPart',
    'mailboxes.displayName',
    'users.role',
  ]);
}

/** Resolves to `undefined` when the user already has a mailbox. */
export function insertMailbox(db, mailbox) {
  return db
    .insertInto('mailboxes')
    .values(mailbox)
    .onConflict(conflict => conflict.column('userId').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export function getMailbox(db, mailboxId) {
  return selectMailboxes(db)
    .where('mailboxes.id', '=', mailboxId)
    .executeTakeFirstOrThrow();
}

export function listAccountMailboxes(db, accountId) {
  return selectMailboxes(db)
    .where('mailboxes.accountId', '=', accountId)
    .orderBy('mailboxes.createdAt')
    .execute();
}

/** Resolves to `undefined` when the address is taken. */
export function upsertAddress(db, address, {canReuseReleased}) {
  return db
    .insertInto('addresses')
    .values(address)
    .onConflict(conflict =>
      conflict
        .columns(['domainId', 'localPart'])
        .doUpdateSet({...address, releasedByMailboxId: null})
        .where('addresses.mailboxId', 'is', null)
        .where(
          sql`(${canReuseReleased} or addresses.released_by_mailbox_id = excluded.mailbox_id)`,
        ),
    )
    .returningAll()
    .executeTakeFirst();
}

/** All of the mailbox's addresses, disabled ones too, oldest first. */
export function listMailboxAddresses(db, mailboxId) {
  return selectAssignedAddresses(db)
    .selectAll('addresses')
    .where('addresses.mailboxId', '=', mailboxId)
    .orderBy('addresses.createdAt')
    .execute();
}

const selectReceivingAddress = prepareQuery((db, {localPart, domainName}) =>
  selectAssignedAddresses(db)
    .select(['addresses.mailboxId', 'addresses.kind', 'mailboxes.userId'])
    .select([HAS_OUT_OF_OFFICE_PERIOD, IS_FULL])
    .where('domains.name', '=', domainName)
    .where('domains.verifiedAt', 'is not', null)
    .where('addresses.localPart', '=', localPart)
    .where('addresses.isEnabled', '=', true),
);

/** An enabled address on a domain whose ownership is proven. */
export async function findReceivingAddress(db, {localPart, domainName}) {
  const [address] = await selectReceivingAddress(db, {localPart, domainName});
  return address;
}

/** The primary address of the earliest admin of the account that owns `domainName`. */
export function findAdminAddress(db, domainName) {
  const ownerId = db
    .selectFrom('domains')
    .select('accountId')
    .where('name', '=', domainName)
    .where('verifiedAt', 'is not', null);
  return selectPrimaryAddresses(db)
    .select(['addresses.mailboxId', 'mailboxes.userId', IS_FULL])
    .where('mailboxes.accountId', '=', ownerId)
    .where('users.role', '=', 'admin')
    .orderBy('users.createdAt')
    .executeTakeFirst();
}

/** The addresses that the mailbox can use as From, its primary one first. None while it is pending deletion. */
export function listSenderIdentities(db, mailboxId) {
  return selectAssignedAddresses(db)
    .select([
      'addresses.kind',
      'mailboxes.displayName',
      'domains.name as domainName',
      'domains.source as domainSource',
      'domains.status as domainStatus',
    ])
    .innerJoin('users', 'users.id', 'mailboxes.userId')
    .innerJoin('accounts', 'accounts.id', 'mailboxes.accountId')
    .where('users.deletionRequestedAt', 'is', null)
    .where('accounts.deletionRequestedAt', 'is', null)
    .where('addresses.mailboxId', '=', mailboxId)
    .where('addresses.isEnabled', '=', true)
    .orderBy(sql`addresses.kind = 'primary'`, 'desc')
    .orderBy('addresses.createdAt')
    .execute();
}

/** Ignores unproven domains, where the answer would tell any claimant who has an account. */
export async function isRecoveryEmailOfOtherUser(
  db,
  {domainId, localPart, mailboxId},
) {
  const {rows} = await sql`
    select from domains
    join users on users.recovery_email = ${localPart} || '@' || domains.name
    where domains.id = ${domainId}
      and domains.verified_at is not null
      and users.id <> (select user_id from mailboxes where id = ${mailboxId})
  `.execute(db);
  return rows.length > 0;
}

export async function demotePrimaryAddress(db, mailboxId) {
  await db
    .updateTable('addresses')
    .set({kind: 'secondary'})
    .where('mailboxId', '=', mailboxId)
    .where('kind', '=', 'primary')
    .execute();
}

/** Resolves to `undefined` unless the mailbox already has that address. */
export function promoteAddress(db, {domainId, localPart, mailboxId}) {
  return db
    .updateTable('addresses')
    .set({kind: 'primary', isEnabled: true})
    .where(({and}) => and({domainId, localPart, mailboxId}))
    .returning('id')
    .executeTakeFirst();
}

export async function transferAddresses(db, sourceMailboxId, targetMailboxId) {
  await demotePrimaryAddress(db, sourceMailboxId);
  await db
    .updateTable('addresses')
    .set({mailboxId: targetMailboxId})
    .where('mailboxId', '=', sourceMailboxId)
    .execute();
}

export async function updateDisplayName(db, mailboxId, displayName) {
  await db
    .updateTable('mailboxes')
    .set({displayName})
    .where('id', '=', mailboxId)
    .execute();
}
