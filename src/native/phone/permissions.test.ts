import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { check, checkNotifications } from 'react-native-permissions';

import { permissions } from './permissions';
import { getPushToken } from './pushToken';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn((type, listener) => type === 'register' && listener('token')),
  removeEventListener: jest.fn(),
  requestPermissions: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('treats limited photo access as granted', async () => {
    jest.mocked(check).mockResolvedValueOnce('limited');

    expect(await permissions.check('photos')).toBe('granted');
  });

  test('resolves the APNs token', async () => {
    expect(await getPushToken()).toBe('token');
  });

  test('does not prompt for notifications to get a token', async () => {
    jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'denied', settings: {} });

    expect(await getPushToken()).toBeNull();
    expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('grants photos without a system permission', async () => {
    expect(await permissions.check('photos')).toBe('granted');
    expect(check).not.toHaveBeenCalled();
  });

  test('opens the battery settings to request the exemption', async () => {
    jest.mocked(notifee.isBatteryOptimizationEnabled).mockResolvedValueOnce(true);

    await permissions.request('background');

    expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalled();
  });

  test('has no push token', async () => {
    expect(await getPushToken()).toBeNull();
  });
});
