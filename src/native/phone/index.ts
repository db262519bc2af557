import type { NativeModules } from '../modules';
import { clipboard } from './clipboard';
import { getDeviceInfo } from './device';
import { externalApps } from './externalApps';
import { files } from './files';
import { createForegroundService } from './foregroundService';
import { haptics } from './haptics';
import { scopeToInstallation } from './installationScope';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './network';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { shareIntake } from './shareIntake';
import { appStorage, installationStorage } from './storage';
import { keychainTokenStore } from './tokenStore';
import { VideoPlayer } from './VideoPlayer';

export function createPhoneModules(): NativeModules {
  return {
    storage: appStorage,
    tokenStore: scopeToInstallation(keychainTokenStore, installationStorage),
    network: createNetworkMonitor(),
    device: getDeviceInfo(),
    haptics,
    clipboard,
    externalApps,
    permissions,
    notifications: createNotifications(),
    foregroundService: createForegroundService(),
    mediaPicker,
    files,
    shareIntake,
    VideoPlayer,
  };
}
