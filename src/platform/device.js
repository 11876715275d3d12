import {Appearance, Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';
import * as Localize from 'react-native-localize';
import {getFirstDayOfWeek} from './firstDayOfWeek';

export const device = {
  /** Since iOS 16 every device is named "iPhone", so the model identifies it better. */
  getName() {
    const name = DeviceInfo.getDeviceNameSync();
    return Platform.OS === 'ios' || name === 'unknown'
      ? DeviceInfo.getModel()
      : name;
  },

  getAppVersion: () =>
    `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,

  getLocale: () => ({
    languageTag: Localize.getLocales()[0].languageTag,
    uses24HourClock: Localize.uses24HourClock(),
    firstDayOfWeek: getFirstDayOfWeek(Localize.getCountry()),
    timeZone: Localize.getTimeZone(),
  }),

  /** Applies `system`, `light` or `dark` to the keyboard, pickers and other system views. */
  setAppearance(appearance) {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  },
};
