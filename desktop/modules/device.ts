import Bowser from 'bowser';

import type { DeviceInfo } from '../../src/native/device';

export function getDeviceInfo(): DeviceInfo {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return {
    // Such as "Chrome · Windows", which reads the same in both languages.
    name: [browser.name || 'Web', os.name].filter(Boolean).join(' · '),
    platform: 'web',
    preferredLanguage: navigator.language,
  };
}
