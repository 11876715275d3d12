import {Platform} from 'react-native';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEBUG_API_URL = Platform.select({
  android: 'http://10.0.2.2:4000',
  ios: 'http://localhost:4000',
});

/** Returns FIRMPOST_API_URL, which Babel inlines at build time. Only debug builds have a default. */
export function getApiUrl() {
  const apiUrl = process.env.FIRMPOST_API_URL || DEBUG_API_URL;
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error('FIRMPOST_API_URL must be an https URL in a release build');
  }
  return apiUrl.replace(/\/$/, '');
}
