import type { LinkQueue } from '../../src/native/incomingLinks';
import type { NotificationResponse } from '../../src/native/notifications';
import type { FakeCallAudio } from '../fakes/callAudio';
import type { FakeNotifications } from '../fakes/notifications';
import type { FakePermissions, PermissionStatuses } from '../fakes/permissions';
import type { FakeCamera } from '../fakes/qrScanner';

/** The settings of the simulated device. They survive a reload. */
export interface DeviceSettings {
  permissions?: Partial<PermissionStatuses>;
  pushToken?: string;
  /** Hides the notification banner and the camera's text field. */
  hidesBanners?: boolean;
}

export interface InjectedShare {
  text?: string;
  files?: { name: string; mimeType: string; base64: string }[];
}

/** What started the app, other than its icon. */
export interface LaunchIntent {
  response?: NotificationResponse;
  share?: InjectedShare;
  url?: string;
}

/** Controls the simulated device, from end-to-end tests or from the browser's console. */
export interface PreviewDevice {
  permissions: FakePermissions;
  notifications: FakeNotifications;
  callAudio: FakeCallAudio;
  camera: FakeCamera;
  incomingLinks: LinkQueue;
  updateSettings(settings: DeviceSettings): void;
  injectShare(share: InjectedShare): Promise<void>;
}

declare global {
  interface Window {
    previewDevice: PreviewDevice;
  }
}
