import {
  ACCESS_TOKEN_LIFETIME_MS,
  SESSION_IDLE_LIFETIME_MS,
} from '@firmpost/common/limits/accounts';
import {NotFoundError, UnauthorizedError} from '../../errors.js';
import {disconnectSession, subscribeUserToMailbox} from '../../liveEvents.js';
import {generateToken, hashSecret} from '../../secrets.js';
import {addMilliseconds} from '../../time.js';
import {deleteUserCodes} from './codeQueries.js';
import {
  clearPreviousRefreshToken,
  deleteSession,
  deleteSessionsByToken,
  deleteUserSessions,
  getUserRestriction,
  insertSession,
  listUserSessions,
  rotateSessionTokens,
  selectSessionByAccessToken,
} from './sessionQueries.js';
import {deleteTotpChallenges} from './totpQueries.js';

function hashToken(config, token) {
  return hashSecret(config, 'session token', token ?? '');
}

function hashTokens(config, {accessToken, refreshToken}) {
  return {
    accessTokenHash: hashToken(config, accessToken),
    refreshTokenHash: hashToken(config, refreshToken),
  };
}

export async function createSession({config, db, clock}, userId, deviceName) {
  const tokens = {accessToken: generateToken(), refreshToken: generateToken()};
  const now = clock.getCurrentTime();
  await insertSession(db, {
    ...hashTokens(config, tokens),
    userId,
    deviceName,
    createdAt: now,
    refreshedAt: now,
  });
  return {...tokens, userId};
}

/**
 * Rotates both tokens. They are derived from `refreshToken`, which stays valid until one of them is
 * used, so a client whose response was lost can retry and receives the same pair.
 */
export async function refreshSession({config, db, clock}, refreshToken) {
  const tokens = {
    accessToken: hashSecret(config, 'next access token', refreshToken),
    refreshToken: hashSecret(config, 'next refresh token', refreshToken),
  };
  const now = clock.getCurrentTime();
  const session = await rotateSessionTokens(
    db,
    {
      refreshTokenHash: hashToken(config, refreshToken),
      refreshedAfter: addMilliseconds(now, -SESSION_IDLE_LIFETIME_MS),
    },
    {...hashTokens(config, tokens), refreshedAt: now},
  );
  if (!session) {
    throw new UnauthorizedError(
      'unauthorized',
      'refreshToken is unknown or expired',
    );
  }
  return {...tokens, userId: session.userId};
}

/** Resolves to `{sessionId, userId, accountId, role, mailboxId, restriction}`. */
export async function authenticateCaller({config, db, clock}, accessToken) {
  const refreshedAfter = addMilliseconds(
    clock.getCurrentTime(),
    -ACCESS_TOKEN_LIFETIME_MS,
  );
  const [session] = await selectSessionByAccessToken(db, {
    accessTokenHash: hashToken(config, accessToken),
    refreshedAfter,
  });
  if (!session) {
    throw new UnauthorizedError(
      'unauthorized',
      'accessToken is missing, unknown or expired',
    );
  }
  const {previousRefreshTokenHash, ...caller} = session;
  if (previousRefreshTokenHash) {
    await clearPreviousRefreshToken(db, previousRefreshTokenHash);
  }
  return caller;
}

export async function revokeSessionByToken(context, tokens) {
  const sessions = await deleteSessionsByToken(
    context.db,
    hashTokens(context.config, tokens),
  );
  sessions.forEach(session => disconnectSession(context, session.id));
}

/** Also invalidates the user's mailed codes and TOTP challenges, each of which could start a new session. */
export async function revokeUserSessions(
  context,
  userId,
  {exceptSessionId} = {},
) {
  await deleteUserCodes(context.db, userId);
  await deleteTotpChallenges(context.db, {userId});
  const sessions = await deleteUserSessions(
    context.db,
    userId,
    exceptSessionId,
  );
  sessions.forEach(session => disconnectSession(context, session.id));
}

export async function listSessions({db}, {userId, sessionId}) {
  const sessions = await listUserSessions(db, userId);
  return sessions.map(session => ({
    ...session,
    isCurrent: session.id === sessionId,
  }));
}

export async function revokeSession(context, userId, sessionId) {
  const session = await deleteSession(context.db, userId, sessionId);
  if (!session) {
    throw new NotFoundError('Session', sessionId);
  }
  disconnectSession(context, session.id);
}

/** Call it after lifting a restriction. The user's open sockets get mail events once none is left. */
export async function subscribeIfUnrestricted(context, {userId, mailboxId}) {
  const {restriction} = await getUserRestriction(context.db, userId);
  if (mailboxId && !restriction) {
    subscribeUserToMailbox(context, userId, mailboxId);
  }
}
