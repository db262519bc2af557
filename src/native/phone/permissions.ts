import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '../permissions';

interface PermissionAdapter {
  check(): Promise<LibraryStatus>;
  request(): Promise<LibraryStatus>;
  openSettings(): Promise<void>;
}

const implicitPermission: PermissionAdapter = {
  check: async () => 'granted',
  request: async () => 'granted',
  openSettings: () => openSettings('application'),
};

function createRuntimeAdapter(permission: Permission): PermissionAdapter {
  return {
    check: () => check(permission),
    request: () => request(permission),
    openSettings: () => openSettings('application'),
  };
}

const notificationPermission: PermissionAdapter = {
  check: async () => (await checkNotifications()).status,
  request: async () => (await requestNotifications(['alert', 'badge', 'sound'])).status,
  openSettings: () => openSettings('notifications'),
};

const batteryExemption: PermissionAdapter = {
  check: async () => ((await notifee.isBatteryOptimizationEnabled()) ? 'denied' : 'granted'),
  async request() {
    const status = await batteryExemption.check();
    if (status === 'denied') {
      await batteryExemption.openSettings();
    }
    return status;
  },
  openSettings: () => notifee.openBatteryOptimizationSettings(),
};

/** A call uses a Bluetooth headset only with a second permission, which is optional and asked once. */
const androidMicrophone: PermissionAdapter = {
  ...createRuntimeAdapter(PERMISSIONS.ANDROID.RECORD_AUDIO),
  async request() {
    if ((await androidMicrophone.check()) === 'granted') {
      return 'granted';
    }
    const status = await request(PERMISSIONS.ANDROID.RECORD_AUDIO);
    if (status === 'granted') {
      await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
    return status;
  },
};

function getAdapter(name: PermissionName): PermissionAdapter {
  const isAndroid = Platform.OS === 'android';
  switch (name) {
    case 'notifications':
      return notificationPermission;
    case 'camera':
      return createRuntimeAdapter(isAndroid ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA);
    case 'microphone':
      return isAndroid ? androidMicrophone : createRuntimeAdapter(PERMISSIONS.IOS.MICROPHONE);
    case 'photos':
      // Android's photo picker needs no permission.
      return isAndroid ? implicitPermission : createRuntimeAdapter(PERMISSIONS.IOS.PHOTO_LIBRARY);
    case 'background':
      return isAndroid ? batteryExemption : implicitPermission;
  }
}

function toStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

export const permissions: Permissions = {
  check: async name => toStatus(await getAdapter(name).check()),
  request: async name => toStatus(await getAdapter(name).request()),
  openSettings: name => getAdapter(name).openSettings(),
};
