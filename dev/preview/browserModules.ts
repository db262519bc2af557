import { clipboard } from '../../desktop/modules/clipboard';
import { createExternalApps } from '../../desktop/modules/externalApps';
import { createFiles } from '../../desktop/modules/files';
import { mediaPicker } from '../../desktop/modules/mediaPicker';
import { network } from '../../desktop/modules/network';
import { createTokenStore, SIGNED_OUT_TOKEN_KEY } from '../../desktop/modules/storage';
import { VideoPlayer } from '../../desktop/modules/VideoPlayer';
import { createVoicePlayer } from '../../desktop/modules/voicePlayer';
import { voiceRecorder } from '../../desktop/modules/voiceRecorder';
import { webRtc } from '../../desktop/modules/webRtc';
import type { NativeModules } from '../../src/native/modules';
import type { KeyValueStorage } from '../../src/native/storage';
import { limitValueSize } from '../fakes/storage';
import { createSimulatedModules } from './simulatedModules';
import { DATABASE_NAME_KEY, STORAGE_KEY_PREFIX } from './storageKeys';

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
    tokenStore: createTokenStore(sessionStorage),
    signedOutTokenStore: createTokenStore(sessionStorage, SIGNED_OUT_TOKEN_KEY),
    network,
    device: { name: 'Browser preview', platform: 'web', preferredLanguage: navigator.language },
    clipboard,
    externalApps: createExternalApps(files, clipboard),
    mediaPicker,
    files,
    webRtc,
    voiceRecorder,
    voicePlayer: createVoicePlayer(),
    VideoPlayer,
    ...(await createSimulatedModules()),
  };
}
