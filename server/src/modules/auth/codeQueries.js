import {sql} from 'kysely';

export function insertSignup(db, signup) {
  return db
    .insertInto('signups')
    .values(signup)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findSignup(db, signupId, now) {
  return db
    .selectFrom('signups')
    .selectAll()
    .where('id', '=', signupId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function deleteSignups(db, email) {
  await db.deleteFrom('signups').where('email', '=', email).execute();
}

export async function upsertCode(db, key, fields) {
  await db
    .insertInto('oneTimeCodes')
    .values({...key, ...fields})
    .onConflict(conflict =>
      conflict.columns(Object.keys(key)).doUpdateSet(fields),
    )
    .execute();
}

export function findCode(db, key, now) {
  return db
    .selectFrom('oneTimeCodes')
    .select('codeHash')
    .where(({and}) => and(key))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export function incrementCodeAttemptCount(db, key) {
  return db
    .updateTable('oneTimeCodes')
    .set({attemptCount: sql`attempt_count + 1`})
    .where(({and}) => and(key))
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirst();
}

/** Resolves to `true` for only one of any concurrent callers. */
export async function deleteCode(db, key, codeHash) {
  const {numDeletedRows} = await db
    .deleteFrom('oneTimeCodes')
    .where(({and}) => and({...key, codeHash}))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredCodesAndSignups(db, now) {
  await db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('signups').where('expiresAt', '<=', now).execute();
}

export async function deleteUserCodes(db, userId) {
  await db.deleteFrom('oneTimeCodes').where('userId', '=', userId).execute();
}
