import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../tokenStore';

const USERNAME = 'session';

export function createKeychainTokenStore(service: string): TokenStore {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await setGenericPassword(USERNAME, token, {
        service,
        // The system can start the app while the phone is locked. A session belongs to one device,
        // so a backup must not carry it to another.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`the keychain did not store the token of service "${service}"`);
      }
    },

    async clearToken() {
      await resetGenericPassword({ service });
    },
  };
}
