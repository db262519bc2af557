import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../src/native/storage';
import type { TokenStore } from '../../src/native/tokenStore';

export const TOKEN_KEY = 'token';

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
export function createTokenStore(webStorage: Storage): TokenStore {
  return {
    getToken: async () => webStorage.getItem(TOKEN_KEY),
    setToken: async token => webStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => webStorage.removeItem(TOKEN_KEY),
  };
}
