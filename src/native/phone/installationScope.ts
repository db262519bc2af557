import type { KeyValueStorage } from '../storage';
import type { TokenStore } from '../tokenStore';

const MARKER_KEY = 'hasStoredToken';

/**
 * Wraps `tokenStore` so that it discards a token of an earlier installation. iOS keeps keychain
 * items after the app is deleted, but removes `storage` and the marker in it.
 */
export function scopeToInstallation(tokenStore: TokenStore, storage: KeyValueStorage): TokenStore {
  return {
    async getToken() {
      if ((await storage.getItem(MARKER_KEY)) === null) {
        await tokenStore.clearToken();
      }
      return tokenStore.getToken();
    },

    async setToken(token) {
      await storage.setItem(MARKER_KEY, 'true');
      await tokenStore.setToken(token);
    },

    clearToken: () => tokenStore.clearToken(),
  };
}
