import type { TokenStore } from '../../src/native/tokenStore';

export function createFakeTokenStore(): TokenStore {
  let storedToken: string | null = null;
  return {
    async getToken() {
      return storedToken;
    },
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
