import type { DeviceInfo } from './device';
import type { Haptics } from './haptics';
import type { NetworkMonitor } from './network';
import type { KeyValueStorage } from './storage';
import type { TokenStore } from './tokenStore';

/** The platform capabilities that an entry point passes to the app. */
export interface NativeModules {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  device: DeviceInfo;
  haptics: Haptics;
}
