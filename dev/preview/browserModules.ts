import { clipboard } from '../../desktop/modules/clipboard';
import { createExternalApps } from '../../desktop/modules/externalApps';
import { createFiles } from '../../desktop/modules/files';
import { mediaPicker } from '../../desktop/modules/mediaPicker';
import { VideoPlayer } from '../../desktop/modules/VideoPlayer';
import type { NativeModules } from '../../src/native/modules';
import type { NetworkMonitor } from '../../src/native/network';
import type { KeyValueStorage } from '../../src/native/storage';
import type { TokenStore } from '../../src/native/tokenStore';
import { limitValueSize } from '../fakes/storage';
import { createSimulatedModules } from './simulatedModules';
import { DATABASE_NAME_KEY, STORAGE_KEY_PREFIX, TOKEN_KEY } from './storageKeys';

const storage: KeyValueStorage = {
  async getItem(key) {
    return sessionStorage.getItem(STORAGE_KEY_PREFIX + key);
  },
  async setItem(key, value) {
    sessionStorage.setItem(STORAGE_KEY_PREFIX + key, value);
  },
  async removeItem(key) {
    sessionStorage.removeItem(STORAGE_KEY_PREFIX + key);
  },
  async getAllKeys() {
    return Object.keys(sessionStorage)
      .filter(key => key.startsWith(STORAGE_KEY_PREFIX))
      .map(key => key.slice(STORAGE_KEY_PREFIX.length));
  },
};

const tokenStore: TokenStore = {
  async getToken() {
    return sessionStorage.getItem(TOKEN_KEY);
  },
  async setToken(token) {
    sessionStorage.setItem(TOKEN_KEY, token);
  },
  async clearToken() {
    sessionStorage.removeItem(TOKEN_KEY);
  },
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

function getTabDatabaseName(): string {
  const databaseName = sessionStorage.getItem(DATABASE_NAME_KEY) ?? crypto.randomUUID();
  sessionStorage.setItem(DATABASE_NAME_KEY, databaseName);
  return databaseName;
}

/** Creates modules scoped by sessionStorage: each tab is one device and survives a reload. */
export async function createBrowserModules(): Promise<NativeModules> {
  const files = createFiles(getTabDatabaseName());
  return {
    storage: limitValueSize(storage),
    tokenStore,
    network,
    device: { name: 'Browser preview', platform: 'web', preferredLanguage: navigator.language },
    clipboard,
    externalApps: createExternalApps(files, clipboard),
    mediaPicker,
    files,
    VideoPlayer,
    ...(await createSimulatedModules()),
  };
}
