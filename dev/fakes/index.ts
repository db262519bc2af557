import type { NativeModules } from '../../src/native/modules';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { createFakeExternalApps, type FakeExternalApps } from './externalApps';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeForegroundService, type FakeForegroundService } from './foregroundService';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeMediaPicker, type FakeMediaPicker } from './mediaPicker';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakeShareIntake, type FakeShareIntake } from './shareIntake';
import { createFakeStorage } from './storage';
import { createFakeTokenStore } from './tokenStore';
import { FakeVideoPlayer } from './VideoPlayer';

export interface FakeNativeModules extends NativeModules {
  network: FakeNetworkMonitor;
  haptics: FakeHaptics;
  clipboard: FakeClipboard;
  externalApps: FakeExternalApps;
  permissions: FakePermissions;
  notifications: FakeNotifications;
  foregroundService: FakeForegroundService;
  mediaPicker: FakeMediaPicker;
  files: FakeFiles;
  shareIntake: FakeShareIntake;
}

/** Creates the in-memory modules of an online English phone with a fresh install. */
export function createFakeNativeModules(): FakeNativeModules {
  const permissions = createFakePermissions();
  return {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    network: createFakeNetworkMonitor(),
    device: { name: 'Test phone', platform: 'android', preferredLanguage: 'en-US' },
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    externalApps: createFakeExternalApps(),
    permissions,
    notifications: createFakeNotifications(permissions),
    foregroundService: createFakeForegroundService(),
    mediaPicker: createFakeMediaPicker(),
    files: createFakeFiles(),
    shareIntake: createFakeShareIntake(),
    VideoPlayer: FakeVideoPlayer,
  };
}
