import {sql} from 'kysely';

export function findTotpCredential(db, userId) {
  return db
    .selectFrom('totpCredentials')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Resolves to `undefined` when the user's credential is already enabled. */
export function upsertPendingTotpCredential(db, userId, encryptedSecret) {
  return db
    .insertInto('totpCredentials')
    .values({userId, encryptedSecret})
    .onConflict(conflict =>
      conflict
        .column('userId')
        .doUpdateSet({encryptedSecret})
        .where('totpCredentials.isEnabled', '=', false),
    )
    .returning('userId')
    .executeTakeFirst();
}

/** Resolves to whether a row met `condition`, which is true for only one of any concurrent callers. */
async function updateCredentialIf(db, userId, condition, fields) {
  const {numUpdatedRows} = await db
    .updateTable('totpCredentials')
    .set(fields)
    .where('userId', '=', userId)
    .where(condition)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function enableTotpCredential(db, {userId, encryptedSecret}) {
  return updateCredentialIf(
    db,
    userId,
    sql`not is_enabled and encrypted_secret = ${encryptedSecret}`,
    {isEnabled: true},
  );
}

export function advanceTotpCounter(db, userId, counter) {
  return updateCredentialIf(db, userId, sql`last_counter < ${counter}`, {
    lastCounter: counter,
  });
}

export function updateRecoveryCodeHashes(db, userId, recoveryCodeHashes) {
  return updateCredentialIf(db, userId, sql`is_enabled`, {recoveryCodeHashes});
}

export function deleteRecoveryCodeHash(db, userId, codeHash) {
  return updateCredentialIf(
    db,
    userId,
    sql`${codeHash} = any(recovery_code_hashes)`,
    {
      recoveryCodeHashes: sql`array_remove(recovery_code_hashes, ${codeHash})`,
    },
  );
}

export function deleteTotpCredential(db, userId) {
  return db
    .deleteFrom('totpCredentials')
    .where('userId', '=', userId)
    .returning('isEnabled')
    .executeTakeFirst();
}

export async function insertTotpChallenge(db, challenge) {
  await db.insertInto('totpChallenges').values(challenge).execute();
}

export function findTotpChallenge(db, tokenHash, now) {
  return db
    .selectFrom('totpChallenges')
    .innerJoin(
      'totpCredentials',
      'totpCredentials.userId',
      'totpChallenges.userId',
    )
    .selectAll('totpChallenges')
    .select('encryptedSecret')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

/** `columnValues` is `{tokenHash}` or `{userId}`. Resolves to whether any row matched. */
export async function deleteTotpChallenges(db, columnValues) {
  const {numDeletedRows} = await db
    .deleteFrom('totpChallenges')
    .where(({and}) => and(columnValues))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredTotpChallenges(db, now) {
  await db.deleteFrom('totpChallenges').where('expiresAt', '<=', now).execute();
}
