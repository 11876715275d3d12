import {
  ACCESS_TOKEN_LIFETIME_MS,
  SESSION_IDLE_LIFETIME_MS,
} from '@firmpost/common/limits/accounts';
import {UnauthorizedError} from '../../errors.js';
import {disconnectSession} from '../../liveEvents.js';
import {generateToken, hashSecret} from '../../secrets.js';
import {addMilliseconds} from '../../time.js';
import {
  clearPreviousRefreshToken,
  deleteSessionsByToken,
  deleteUserSessions,
  findSessionByAccessToken,
  insertSession,
  rotateSessionTokens,
} from './sessionQueries.js';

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

/** Resolves to `{sessionId, userId, accountId, role, mailboxId}`. */
export async function authenticateCaller({config, db, clock}, accessToken) {
  const refreshedAfter = addMilliseconds(
    clock.getCurrentTime(),
    -ACCESS_TOKEN_LIFETIME_MS,
  );
  const session = await findSessionByAccessToken(
    db,
    hashToken(config, accessToken),
    refreshedAfter,
  );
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

export async function revokeUserSessions(context, userId) {
  const sessions = await deleteUserSessions(context.db, userId);
  sessions.forEach(session => disconnectSession(context, session.id));
}
