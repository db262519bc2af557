import type { Browser, BrowserContext, Page } from '@playwright/test';
import path from 'node:path';

import type { DeviceSettings } from '../../dev/preview/previewDevice';
import { DEVICE_SETTINGS_KEY } from '../../dev/preview/storageKeys';
import { startTcpProxy } from '../../dev/testing/tcpProxy';
import type { Language } from '../../src/i18n/language';
import { observeMedia } from './audio';
import { collectErrors } from './consoleErrors';
import { createDeviceDriver, type DeviceDriver } from './device';
import { getBuildPaths } from './paths';
import { createSessionEntries, type Session } from './storedSession';

const PREVIEW_ORIGIN = 'http://preview.localhost';
export const LOCALES: Record<Language, string> = { en: 'en-US', th: 'th-TH' };

export interface AppearanceOptions {
  language: Language;
  theme: 'light' | 'dark';
}

interface LaunchOptions extends AppearanceOptions {
  serverUrl: string;
  session?: Session;
  permissions?: DeviceSettings['permissions'];
  allowedErrors: RegExp[];
}

export interface AppPage extends Page {
  /** Cuts or restores this device's HTTP and WebSocket traffic. The page can still reload. */
  setAirplaneMode(isEnabled: boolean): Promise<void>;
  device: DeviceDriver;
}

export interface RunningApp {
  page: AppPage;
  errors: string[];
  close(): Promise<void>;
}

/** Serves the built preview from disk, so that it loads offline as an installed app does. */
async function servePreview(context: BrowserContext): Promise<void> {
  await context.route(`${PREVIEW_ORIGIN}/**`, route => {
    const { pathname } = new URL(route.request().url());
    const filePath = pathname === '/' ? 'index.html' : pathname;
    return route.fulfill({ path: path.join(getBuildPaths().previewDirectory, filePath) });
  });
}

/** Stores the state only in an empty tab, so that a reload after Sign out stays signed out. */
async function storeInitialState(
  page: Page,
  { session, permissions }: LaunchOptions
): Promise<void> {
  const settings: DeviceSettings = { permissions, hidesBanners: true };
  const entries = session ? [...(await createSessionEntries(session))] : [];
  entries.push([DEVICE_SETTINGS_KEY, JSON.stringify(settings)]);
  await page.addInitScript(
    ({ origin, items }) => {
      if (location.origin === origin && sessionStorage.length === 0) {
        items.forEach(([key, value]) => sessionStorage.setItem(key, value));
      }
    },
    { origin: PREVIEW_ORIGIN, items: entries }
  );
}

/** Opens the preview as one device, with its own storage and its own link to the server. */
export async function launchApp(browser: Browser, options: LaunchOptions): Promise<RunningApp> {
  const proxy = await startTcpProxy(options.serverUrl);
  const context = await browser.newContext({
    locale: LOCALES[options.language],
    colorScheme: options.theme,
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
  });
  await servePreview(context);
  await observeMedia(context);

  const page = await context.newPage();
  const errors = collectErrors(page, options.allowedErrors);
  const device = await createDeviceDriver(page);
  await storeInitialState(page, options);
  await page.goto(`${PREVIEW_ORIGIN}/?server=${proxy.serverUrl}`);

  async function setAirplaneMode(isEnabled: boolean) {
    // Chromium's offline emulation alone does not close an open WebSocket.
    proxy.setConnected(!isEnabled);
    await context.setOffline(isEnabled);
  }

  return {
    page: Object.assign(page, { setAirplaneMode, device }),
    errors,
    async close() {
      await context.close();
      await proxy.stop();
    },
  };
}
