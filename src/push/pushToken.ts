import type { Api } from '../api/api';
import type { Notifications } from '../native/notifications';

/** Returns a function that gives the server this device's relay token, unless it has that token. */
export function createTokenRegistration(api: Api, notifications: Notifications) {
  let registeredToken: string | undefined;

  async function registerToken() {
    const token = await notifications.getPushToken();
    if (token && token !== registeredToken) {
      await api.account.setPushToken(token);
      registeredToken = token;
    }
  }

  // The socket still delivers notifications after a failure, and its next connection tries again.
  return () => void registerToken().catch(() => undefined);
}
