import {Platform} from 'react-native';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEBUG_API_URL = Platform.select({
  android: 'http://10.0.2.2:4000',
  ios: 'http://localhost:4000',
});

/** Returns FIRMPOST_API_URL, which Babel inlines at build time. Only debug builds have a default. */
export function getApiUrl() {
  const configuredUrl = process.env.FIRMPOST_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/$/, '');
  }
  if (__DEV__) {
    return DEBUG_API_URL;
  }
  throw new Error('FIRMPOST_API_URL was not set when this release was built');
}
