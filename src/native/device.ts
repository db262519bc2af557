export type DevicePlatform = 'android' | 'ios' | 'web';

export interface DeviceInfo {
  /** Identifies this device in the account's device list, such as "Google Pixel 8". */
  name: string;
  platform: DevicePlatform;
  /** BCP 47 tag of the system language, such as "th-TH". */
  preferredLanguage: string;
}
