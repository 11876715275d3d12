import * as Keychain from 'react-native-keychain';

const service = 'com.firmpost.refreshToken';

export const keychain = {
  async getRefreshToken() {
    const credentials = await Keychain.getGenericPassword({service});
    return credentials ? credentials.password : null;
  },

  async setRefreshToken(refreshToken) {
    await Keychain.setGenericPassword('refreshToken', refreshToken, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeRefreshToken() {
    await Keychain.resetGenericPassword({service});
  },
};
