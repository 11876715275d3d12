import {sql} from 'kysely';

/** A recovery address on a domain hosted here is of no use to a user who is locked out. */
export const HAS_EXTERNAL_RECOVERY_EMAIL = sql`
  users.recovery_email is not null and not exists (
    select from domains hosted
    where hosted.name = split_part(users.recovery_email, '@', 2) and hosted.verified_at is not null
  )
`.as('hasExternalRecoveryEmail');

export function insertAccount(db, account) {
  return db
    .insertInto('accounts')
    .values(account)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getAccount(db, accountId) {
  return db
    .selectFrom('accounts')
    .select(['id', 'name', 'plan', 'createdAt', 'deletionRequestedAt'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
}

/** Resolves to `undefined` when the recovery address is taken. */
export function insertUser(db, user) {
  return db
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('recoveryEmail').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function getUser(db, userId) {
  return db
    .selectFrom('users')
    .selectAll()
    .select(HAS_EXTERNAL_RECOVERY_EMAIL)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function findUserByRecoveryEmail(db, email) {
  return db
    .selectFrom('users')
    .selectAll()
    .where('recoveryEmail', '=', email)
    .executeTakeFirst();
}

export async function updateUser(db, userId, fields) {
  await db.updateTable('users').set(fields).where('id', '=', userId).execute();
}

export async function updatePasswordHash(
  db,
  userId,
  passwordHash,
  {isTemporary = false} = {},
) {
  await updateUser(db, userId, {
    passwordHash,
    isPasswordTemporary: isTemporary,
  });
}

export function listUsers(db, accountId) {
  return db
    .selectFrom('users')
    .select(['id', 'role', 'recoveryEmail', 'deletionRequestedAt'])
    .where('accountId', '=', accountId)
    .execute();
}

/** Foreign keys cascade to the user's mailbox and all that it holds. Its addresses are released. */
export async function deleteUser(db, userId) {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

export async function updateAccount(db, accountId, fields) {
  await db
    .updateTable('accounts')
    .set(fields)
    .where('id', '=', accountId)
    .execute();
}

/** Serializes changes to the account's team and domains until the transaction ends. */
export async function lockAccount(db, accountId) {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();
}
