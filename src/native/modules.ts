import type { Clipboard } from './clipboard';
import type { DeviceInfo } from './device';
import type { ExternalApps } from './externalApps';
import type { Files } from './files';
import type { ForegroundService } from './foregroundService';
import type { Haptics } from './haptics';
import type { MediaPicker } from './mediaPicker';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { ShareIntake } from './shareIntake';
import type { KeyValueStorage } from './storage';
import type { TokenStore } from './tokenStore';
import type { VideoPlayer } from './videoPlayer';

/** The platform capabilities that an entry point passes to the app. */
export interface NativeModules {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  network: NetworkMonitor;
  device: DeviceInfo;
  haptics: Haptics;
  clipboard: Clipboard;
  externalApps: ExternalApps;
  permissions: Permissions;
  notifications: Notifications;
  foregroundService: ForegroundService;
  mediaPicker: MediaPicker;
  files: Files;
  shareIntake: ShareIntake;
  VideoPlayer: VideoPlayer;
}
