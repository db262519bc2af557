import type { NativeModules } from '../../src/native/modules';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network';
import { createFakeStorage } from './storage';
import { createFakeTokenStore } from './tokenStore';

export interface FakeNativeModules extends NativeModules {
  network: FakeNetworkMonitor;
  haptics: FakeHaptics;
}

/** Creates the in-memory modules of an online English phone with a fresh install. */
export function createFakeNativeModules(): FakeNativeModules {
  return {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetworkMonitor(),
    device: { name: 'Test phone', platform: 'android', preferredLanguage: 'en-US' },
    haptics: createFakeHaptics(),
  };
}
