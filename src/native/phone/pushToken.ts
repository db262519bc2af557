import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';

import { permissions } from './permissions';

let pendingRegistration: Promise<string> | undefined;

function registerWithApns(): Promise<string> {
  return new Promise<string>((resolve, reject) => {
    PushNotificationIOS.addEventListener('register', resolve);
    PushNotificationIOS.addEventListener('registrationError', ({ message }) =>
      reject(new Error(`APNs registration failed: ${message}`))
    );
    // This is the library's only call that registers with APNs.
    PushNotificationIOS.requestPermissions().catch(reject);
  }).finally(() => {
    PushNotificationIOS.removeEventListener('register');
    PushNotificationIOS.removeEventListener('registrationError');
    pendingRegistration = undefined;
  });
}

export async function getPushToken(): Promise<string | null> {
  // Registering without the permission would show its prompt.
  if (Platform.OS !== 'ios' || (await permissions.check('notifications')) !== 'granted') {
    return null;
  }
  // The library holds one listener per event, so concurrent calls share a registration.
  pendingRegistration ??= registerWithApns();
  return pendingRegistration;
}
