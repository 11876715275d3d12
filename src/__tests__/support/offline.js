import {act, waitFor} from '@testing-library/react-native';

export function setAirplaneMode(platform, isOn) {
  act(() => platform.connectivity.setHasNetwork(!isOn));
}

export async function listCacheKeys(platform) {
  const keys = await platform.storage.getAllKeys();
  return keys.filter(key => key.startsWith('cache/'));
}

/** Waits until the device has stored the list of Trash, which is prefetched last. */
export function waitForPrefetch(platform) {
  return waitFor(async () =>
    expect((await listCacheKeys(platform)).join()).toContain('"trash"'),
  );
}
