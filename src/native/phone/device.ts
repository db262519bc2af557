import { Platform } from 'react-native';

import type { DeviceInfo } from '../device';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function getDeviceInfo(): DeviceInfo {
  return {
    name: getDeviceName(),
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    preferredLanguage: new Intl.DateTimeFormat().resolvedOptions().locale,
  };
}
