import type { CallAudio } from './callAudio';
import type { Clipboard } from './clipboard';
import type { DeviceInfo } from './device';
import type { ExternalApps } from './externalApps';
import type { Files } from './files';
import type { ForegroundService } from './foregroundService';
import type { Haptics } from './haptics';
import type { IncomingLinks } from './incomingLinks';
import type { MediaPicker } from './mediaPicker';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { QrScanner } from './qrScanner';
import type { ShareTarget } from './shareTarget';
import type { Shortcuts } from './shortcuts';
import type { KeyValueStorage } from './storage';
import type { TokenStore } from './tokenStore';
import type { VideoPlayer } from './videoPlayer';
import type { VoicePlayer } from './voicePlayer';
import type { VoiceRecorder } from './voiceRecorder';
import type { WebRtc } from './webRtc';

/** The platform capabilities that an entry point passes to the app. */
export interface NativeModules {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Holds the tokens of sign-outs that the server has not received. */
  signedOutTokenStore: TokenStore;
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
  shareTarget: ShareTarget;
  incomingLinks: IncomingLinks;
  shortcuts: Shortcuts;
  webRtc: WebRtc;
  callAudio: CallAudio;
  voiceRecorder: VoiceRecorder;
  voicePlayer: VoicePlayer;
  VideoPlayer: VideoPlayer;
  /** Null on a computer. */
  QrScanner: QrScanner | null;
}
