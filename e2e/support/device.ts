import { expect, type Page } from '@playwright/test';

import type { DeviceSettings, InjectedShare, LaunchIntent } from '../../dev/preview/previewDevice';
import { LAUNCH_INTENT_KEY } from '../../dev/preview/storageKeys';
import type { AudioRoutes, IncomingCallResponse } from '../../src/native/callAudio';
import type { LocalNotification, NotificationResponse } from '../../src/native/notifications';
import type { PermissionName, PermissionStatus } from '../../src/native/permissions';
import type { TestFile } from './media';

export type DeviceDriver = Awaited<ReturnType<typeof createDeviceDriver>>;

interface IntentOptions {
  /** Restarts the app with the share or the link, as when it was not running. */
  isColdStart?: boolean;
}

/** Records the calls of `window.open` and lets none of them load a page. */
async function recordOpenedUrls(page: Page): Promise<string[]> {
  const openedUrls: string[] = [];
  await page.exposeFunction('open', (url: string) => void openedUrls.push(url));
  return openedUrls;
}

/** Acts as the user and the operating system of the phone that `page` simulates. */
export async function createDeviceDriver(page: Page) {
  const openedUrls = await recordOpenedUrls(page);

  const getDevice = () => page.waitForFunction(() => window.previewDevice);
  const getNotifications = async () =>
    (await getDevice()).evaluate(device => device.notifications.displayed);

  async function updateSettings(settings: DeviceSettings) {
    await (await getDevice()).evaluate((device, value) => device.updateSettings(value), settings);
  }

  async function relaunch(intent: LaunchIntent) {
    // A page that is still starting would consume the intent before the reload.
    await getDevice();
    const entry = [LAUNCH_INTENT_KEY, JSON.stringify(intent)] as const;
    await page.evaluate(([key, value]) => sessionStorage.setItem(key, value), entry);
    await page.reload();
  }

  async function injectShare(share: InjectedShare, { isColdStart }: IntentOptions = {}) {
    if (isColdStart) {
      await relaunch({ share });
    } else {
      await (await getDevice()).evaluate((device, value) => device.injectShare(value), share);
    }
  }

  return {
    setPermission: (name: PermissionName, status: PermissionStatus) =>
      updateSettings({ permissions: { [name]: status } }),
    /** Sets the answer to the prompts for `denied` permissions, until the next reload. */
    async setPromptResult(status: PermissionStatus) {
      const deviceHandle = await getDevice();
      await deviceHandle.evaluate((device, value) => {
        device.permissions.promptResult = value;
      }, status);
    },
    getOpenedSettings: async () =>
      (await getDevice()).evaluate(device => device.permissions.openedSettings),
    setPushToken: (pushToken: string) => updateSettings({ pushToken }),

    /** Changes the document's visibility, from which react-native-web derives AppState. */
    setForeground: (isForeground: boolean) =>
      page.evaluate(
        value => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isForeground ? 'visible' : 'hidden'
      ),

    getNotifications,
    /** Returns every notification displayed since the last reload. */
    getNotificationHistory: async () =>
      (await getDevice()).evaluate(device => device.notifications.history),
    /** Waits until a displayed notification has all the fields of `expected`, and returns it. */
    async waitForNotification(expected: Partial<LocalNotification> = {}) {
      await expect.poll(getNotifications).toContainEqual(expect.objectContaining(expected));
      const fieldNames = Object.keys(expected) as (keyof LocalNotification)[];
      return (await getNotifications()).findLast(notification =>
        fieldNames.every(name => notification[name] === expected[name])
      )!;
    },
    async respondToNotification(target: LocalNotification, action: NotificationResponse['action']) {
      const deviceHandle = await getDevice();
      await deviceHandle.evaluate(
        (device, response) => void device.notifications.respond(response.action, response.target),
        { action, target }
      );
    },
    launchFromNotification: (target: LocalNotification) =>
      relaunch({ response: { action: 'open', target } }),

    /** Answers the camera, gallery or file picker that `openPicker` opens. */
    async pickFiles(files: TestFile[], openPicker: () => Promise<unknown>) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(files);
    },
    shareText: (text: string, options?: IntentOptions) => injectShare({ text }, options),
    shareFiles: (files: TestFile[], options?: IntentOptions) =>
      injectShare(
        {
          files: files.map(({ buffer, ...file }) => ({
            ...file,
            base64: buffer.toString('base64'),
          })),
        },
        options
      ),

    /** Waits for an active scanner, and shows it a QR code that holds `text`. */
    async scanCode(text: string) {
      await page.waitForFunction(() => window.previewDevice?.camera.isScanning);
      await (await getDevice()).evaluate((device, value) => device.camera.scan(value), text);
    },
    isTorchOn: async () => (await getDevice()).evaluate(device => device.camera.isTorchOn),
    /** Makes the scanners that start later fail, until the next reload. */
    async setCameraBroken(isBroken: boolean) {
      const deviceHandle = await getDevice();
      await deviceHandle.evaluate((device, value) => {
        device.camera.isBroken = value;
      }, isBroken);
    },
    async openLink(url: string, { isColdStart }: IntentOptions = {}) {
      if (isColdStart) {
        await relaunch({ url });
      } else {
        const deviceHandle = await getDevice();
        await deviceHandle.evaluate((device, value) => device.incomingLinks.receive(value), url);
      }
    },

    getCallAudio: async () => (await getDevice()).evaluate(device => device.callAudio.state),
    async setAudioRoutes(routes: AudioRoutes) {
      await (
        await getDevice()
      ).evaluate((device, value) => device.callAudio.setRoutes(value), routes);
    },
    /** Waits for the notification of an incoming call, and responds to it. */
    async respondToCall(action: IncomingCallResponse['action']) {
      await page.waitForFunction(() => window.previewDevice?.callAudio.state.incomingCall);
      const deviceHandle = await getDevice();
      await deviceHandle.evaluate(({ callAudio }, value) => {
        void callAudio.respond({ action: value, callId: callAudio.state.incomingCall!.callId });
      }, action);
    },

    getOpenedUrls: async () => [...openedUrls],
    getClipboardText: () => page.evaluate(() => navigator.clipboard.readText()),
  };
}
