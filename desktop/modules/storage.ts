import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/native/storage';
import type { TokenStore } from '../../src/native/tokenStore';

export const TOKEN_KEY = 'token';
export const SIGNED_OUT_TOKEN_KEY = 'signedOutTokens';

/** Uses the IndexedDB database `databaseName`, because the cache outgrows localStorage's 5 MB. */
export function createStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}

/** A browser has no keychain. The Content-Security-Policy keeps other scripts off the origin. */
export function createTokenStore(webStorage: Storage, key = TOKEN_KEY): TokenStore {
  return {
    getToken: async () => webStorage.getItem(key),
    setToken: async token => webStorage.setItem(key, token),
    clearToken: async () => webStorage.removeItem(key),
  };
}
