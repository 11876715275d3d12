import {act, waitFor} from '@testing-library/react-native';

export function setAirplaneMode(platform, isOn) {
  act(() => platform.connectivity.setHasNetwork(!isOn));
}

export async function listCacheKeys(platform) {
  const keys = await platform.storage.getAllKeys();
  return keys.filter(key => key.startsWith('cache/'));
}

/** Waits until the device has stored a query for each of `keyParts`. */
export function waitForCachedQueries(platform, keyParts) {
  return waitFor(async () => {
    const keys = (await listCacheKeys(platform)).join();
    expect(keyParts.filter(part => !keys.includes(`"${part}"`))).toEqual([]);
  });
}

/** The list of Trash is the last mail that is prefetched. */
export function waitForPrefetch(platform) {
  return waitForCachedQueries(platform, ['trash', 'signatures', 'templates']);
}
