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
    .select(['id', 'name', 'plan', 'createdAt'])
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

export async function updatePasswordHash(db, userId, passwordHash) {
  await db
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', userId)
    .execute();
}
