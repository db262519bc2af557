import { createLinkQueue, type LinkQueue } from '../../src/native/incomingLinks';
import type { NativeModules } from '../../src/native/modules';
import { touchShortcuts } from '../../src/native/shortcuts';
import { createFakeCallAudio, type FakeCallAudio } from './callAudio';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { createFakeExternalApps, type FakeExternalApps } from './externalApps';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeForegroundService, type FakeForegroundService } from './foregroundService';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeMediaPicker, type FakeMediaPicker } from './mediaPicker';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakeQrScanner, type FakeCamera } from './qrScanner';
import { createFakeShareTarget, type FakeShareTarget } from './shareTarget';
import { createFakeStorage } from './storage';
import { createFakeTokenStore } from './tokenStore';
import { FakeVideoPlayer } from './VideoPlayer';
import { createFakeVoicePlayer, type FakeVoicePlayer } from './voicePlayer';
import { createFakeVoiceRecorder, type FakeVoiceRecorder } from './voiceRecorder';
import { createFakeWebRtc, type FakeWebRtc } from './webRtc';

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
  shareTarget: FakeShareTarget;
  incomingLinks: LinkQueue;
  webRtc: FakeWebRtc;
  callAudio: FakeCallAudio;
  voiceRecorder: FakeVoiceRecorder;
  voicePlayer: FakeVoicePlayer;
  /** Controls `QrScanner`. */
  camera: FakeCamera;
}

/** Creates the in-memory modules of an online English phone with a fresh install. */
export function createFakeNativeModules(): FakeNativeModules {
  const permissions = createFakePermissions();
  const files = createFakeFiles();
  return {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    signedOutTokenStore: createFakeTokenStore(),
    network: createFakeNetworkMonitor(),
    device: { name: 'Test phone', platform: 'android', preferredLanguage: 'en-US' },
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    externalApps: createFakeExternalApps(),
    permissions,
    notifications: createFakeNotifications(permissions),
    foregroundService: createFakeForegroundService(),
    mediaPicker: createFakeMediaPicker(),
    files,
    shareTarget: createFakeShareTarget(),
    incomingLinks: createLinkQueue(),
    shortcuts: touchShortcuts,
    webRtc: createFakeWebRtc(),
    callAudio: createFakeCallAudio(),
    voiceRecorder: createFakeVoiceRecorder(files),
    voicePlayer: createFakeVoicePlayer(),
    VideoPlayer: FakeVideoPlayer,
    ...createFakeQrScanner(),
  };
}
