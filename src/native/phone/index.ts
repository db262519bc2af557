import type { NativeModules } from '../modules';
import { getDeviceInfo } from './device';
import { haptics } from './haptics';
import { scopeToInstallation } from './installationScope';
import { createNetworkMonitor } from './network';
import { appStorage, installationStorage } from './storage';
import { keychainTokenStore } from './tokenStore';

export function createPhoneModules(): NativeModules {
  return {
    storage: appStorage,
    tokenStore: scopeToInstallation(keychainTokenStore, installationStorage),
    network: createNetworkMonitor(),
    device: getDeviceInfo(),
    haptics,
  };
}
