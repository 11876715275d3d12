import {sql} from 'kysely';
import {prepareQuery} from '../../db/prepareQuery.js';

/** The error code with which most routes reject the session, or null. */
const RESTRICTION_COLUMN = sql`
  case
    when coalesce(accounts.deletion_requested_at, users.deletion_requested_at) is not null then 'deletion_pending'
    when users.is_password_temporary then 'password_change_required'
  end
`.as('restriction');

export async function insertSession(db, session) {
  await db.insertInto('sessions').values(session).execute();
}

export const selectSessionByAccessToken = prepareQuery(
  (db, {accessTokenHash, refreshedAfter}) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .innerJoin('accounts', 'accounts.id', 'users.accountId')
      .leftJoin('mailboxes', 'mailboxes.userId', 'users.id')
      .select([
        'sessions.id as sessionId',
        'sessions.userId',
        'sessions.previousRefreshTokenHash',
        'users.accountId',
        'users.role',
        'mailboxes.id as mailboxId',
        RESTRICTION_COLUMN,
      ])
      .where('sessions.accessTokenHash', '=', accessTokenHash)
      .where('sessions.refreshedAt', '>', refreshedAfter),
);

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

export function deleteUserSessions(db, userId, exceptSessionId = null) {
  return db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptSessionId)
    .returning('id')
    .execute();
}

export async function deleteIdleSessions(db, refreshedBefore) {
  await db
    .deleteFrom('sessions')
    .where('refreshedAt', '<=', refreshedBefore)
    .execute();
}

export function listUserSessions(db, userId) {
  return db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'refreshedAt as lastActiveAt'])
    .where('userId', '=', userId)
    .orderBy('refreshedAt', 'desc')
    .execute();
}

export function deleteSession(db, userId, sessionId) {
  return db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirst();
}

export function getUserRestriction(db, userId) {
  return db
    .selectFrom('users')
    .innerJoin('accounts', 'accounts.id', 'users.accountId')
    .select(RESTRICTION_COLUMN)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}
