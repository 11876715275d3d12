export async function insertSession(db, session) {
  await db.insertInto('sessions').values(session).execute();
}

export function findSessionByAccessToken(db, accessTokenHash, refreshedAfter) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('mailboxes', 'mailboxes.userId', 'users.id')
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'sessions.previousRefreshTokenHash',
      'users.accountId',
      'users.role',
      'mailboxes.id as mailboxId',
    ])
    .where('sessions.accessTokenHash', '=', accessTokenHash)
    .where('sessions.refreshedAt', '>', refreshedAfter)
    .executeTakeFirst();
}

export async function clearPreviousRefreshToken(db, previousRefreshTokenHash) {
  await db
    .updateTable('sessions')
    .set({previousRefreshTokenHash: null})
    .where('previousRefreshTokenHash', '=', previousRefreshTokenHash)
    .execute();
}

export function rotateSessionTokens(
  db,
  {refreshTokenHash, refreshedAfter},
  fields,
) {
  return db
    .updateTable('sessions')
    .set({...fields, previousRefreshTokenHash: refreshTokenHash})
    .where(({or}) =>
      or({refreshTokenHash, previousRefreshTokenHash: refreshTokenHash}),
    )
    .where('refreshedAt', '>', refreshedAfter)
    .returning('userId')
    .executeTakeFirst();
}

export function deleteSessionsByToken(db, {accessTokenHash, refreshTokenHash}) {
  return db
    .deleteFrom('sessions')
    .where(({or}) =>
      or({
        accessTokenHash,
        refreshTokenHash,
        previousRefreshTokenHash: refreshTokenHash,
      }),
    )
    .returning('id')
    .execute();
}

export function deleteUserSessions(db, userId) {
  return db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .returning('id')
    .execute();
}

export async function deleteIdleSessions(db, refreshedBefore) {
  await db
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', refreshedBefore)
    .execute();
}
