import type { NativeModules } from '../modules';
import { touchShortcuts } from '../shortcuts';
import { createCallAudio } from './callAudio';
import { createCallNotification } from './callNotification';
import { clipboard } from './clipboard';
import { getDeviceInfo } from './device';
import { externalApps } from './externalApps';
import { files, removeExportedFiles } from './files';
import { createForegroundService } from './foregroundService';
import { haptics } from './haptics';
import { createIncomingLinks } from './incomingLinks';
import { scopeToInstallation } from './installationScope';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { QrScanner } from './QrScanner';
import { shareTarget } from './shareTarget';
import { appStorage, installationStorage } from './storage';
import { createKeychainTokenStore } from './tokenStore';
import { createVideoPlayer } from './VideoPlayer';
import { createVoicePlayer } from './voicePlayer';
import { voiceRecorder } from './voiceRecorder';
import { webRtc } from './webRtc';

export function createPhoneModules() {
  removeExportedFiles().catch((error: unknown) =>
    console.warn('exported files were not removed', error)
  );
  const foregroundService = createForegroundService();
  const callNotification = createCallNotification();
  const callAudio = createCallAudio(foregroundService, callNotification);
  return {
    storage: appStorage,
    tokenStore: scopeToInstallation(
      createKeychainTokenStore('app.nangan.session'),
      installationStorage
    ),
    signedOutTokenStore: createKeychainTokenStore('app.nangan.signedOut'),
    network: createNetworkMonitor(),
    device: getDeviceInfo(),
    haptics,
    clipboard,
    externalApps,
    permissions,
    notifications: createNotifications(callNotification.handleEvent),
    foregroundService,
    mediaPicker,
    files,
    shareTarget,
    incomingLinks: createIncomingLinks(),
    shortcuts: touchShortcuts,
    webRtc,
    callAudio,
    voiceRecorder,
    voicePlayer: createVoicePlayer(),
    VideoPlayer: createVideoPlayer(callAudio.hasSession),
    QrScanner,
  } satisfies NativeModules;
}
