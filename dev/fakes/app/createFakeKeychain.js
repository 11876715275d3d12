const REFRESH_TOKEN_KEY = 'refreshToken';

/** Returns the `keychain` adapter over `storage`, which has the AsyncStorage methods. */
export function createFakeKeychain(storage) {
  return {
    getRefreshToken: () => storage.getItem(REFRESH_TOKEN_KEY),
    setRefreshToken: token => storage.setItem(REFRESH_TOKEN_KEY, token),
    removeRefreshToken: () => storage.removeItem(REFRESH_TOKEN_KEY),
  };
}
