import { createLinkQueue } from '../../src/native/incomingLinks';
import type { NativeModules } from '../../src/native/modules';
import { createCallAudio } from './callAudio';
import { clipboard } from './clipboard';
import { getDeviceInfo } from './device';
import { createExternalApps } from './externalApps';
import { createFiles } from './files';
import { mediaPicker } from './mediaPicker';
import { network } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { shortcuts } from './shortcuts';
import { createStorage, createTokenStore, SIGNED_OUT_TOKEN_KEY } from './storage';
import { VideoPlayer } from './VideoPlayer';
import { createVoicePlayer } from './voicePlayer';
import { voiceRecorder } from './voiceRecorder';
import { webRtc } from './webRtc';

const doNothing = async () => undefined;

/** The capabilities that only a phone has. Nothing can be shared or linked to a browser tab. */
const absentModules = {
  haptics: { trigger: doNothing },
  foregroundService: { start: doNothing, stop: doNothing },
  shareTarget: {
    getPendingShares: async () => [],
    subscribe: () => doNothing,
    acknowledgeShare: doNothing,
    publishContext: doNothing,
    publishLanguage: doNothing,
    clearContext: doNothing,
  },
  incomingLinks: createLinkQueue(),
  QrScanner: null,
} satisfies Partial<NativeModules>;

export function createDesktopModules(): NativeModules {
  const files = createFiles('nangan-files');
  return {
    storage: createStorage('nangan-storage'),
    tokenStore: createTokenStore(localStorage),
    signedOutTokenStore: createTokenStore(localStorage, SIGNED_OUT_TOKEN_KEY),
    network,
    device: getDeviceInfo(),
    clipboard,
    externalApps: createExternalApps(files, clipboard),
    permissions,
    notifications: createNotifications(),
    mediaPicker,
    files,
    shortcuts,
    webRtc,
    callAudio: createCallAudio(),
    voiceRecorder,
    voicePlayer: createVoicePlayer(),
    VideoPlayer,
    ...absentModules,
  };
}
