const SESSION_KEY = 'session';

/**
 * Holds the current session in memory and persists it: the access token in
 * `storage` and the refresh token in `keychain`.
 */
export function createSessionStorage({storage, keychain}) {
  let session = null;

  /** Returns null unless both halves exist, since the iOS keychain survives an uninstall. */
  async function readSession() {
    const [json, refreshToken] = await Promise.all([
      storage.getItem(SESSION_KEY),
      keychain.getRefreshToken(),
    ]);
    return json && refreshToken ? {...JSON.parse(json), refreshToken} : null;
  }

  return {
    getSession: () => session,

    async loadSession() {
      session = await readSession().catch(() => null);
      return session;
    },

    async saveSession({userId, accessToken, refreshToken}) {
      session = {userId, accessToken, refreshToken};
      await Promise.all([
        keychain.setRefreshToken(refreshToken),
        storage.setItem(SESSION_KEY, JSON.stringify({userId, accessToken})),
      ]);
    },

    async clearSession() {
      session = null;
      // Removing either half invalidates the stored session.
      await Promise.allSettled([
        keychain.removeRefreshToken(),
        storage.removeItem(SESSION_KEY),
      ]);
    },
  };
}
