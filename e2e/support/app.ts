import type { Browser, BrowserContext, Page } from '@playwright/test';
import path from 'node:path';

import type { DeviceSettings } from '../../dev/preview/previewDevice';
import { DEVICE_SETTINGS_KEY } from '../../dev/preview/storageKeys';
import type { Language } from '../../src/i18n/language';
import { observeMedia } from './audio';
import { collectErrors } from './consoleErrors';
import { createDeviceDriver, type DeviceDriver } from './device';
import { getBuildPaths } from './paths';
import { startTcpProxy } from './proxy';
import { createSessionEntries, type Session } from './storedSession';

const PREVIEW_ORIGIN = 'http://preview.localhost';
export const LOCALES: Record<Language, string> = { en: 'en-US', th: 'th-TH' };

export interface AppearanceOptions {
  language: Language;
  theme: 'light' | 'dark';
}

interface LaunchOptions extends AppearanceOptions {
  serverPort: number;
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

/** Stores the state once, from a blank page, so that a reload after Sign out stays signed out. */
async function storeInitialState(
  page: Page,
  { session, permissions }: LaunchOptions
): Promise<void> {
  const blankUrl = `${PREVIEW_ORIGIN}/blank`;
  await page.route(blankUrl, route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blankUrl);
  const settings: DeviceSettings = { permissions, hidesBanners: true };
  const entries = session ? [...(await createSessionEntries(session))] : [];
  entries.push([DEVICE_SETTINGS_KEY, JSON.stringify(settings)]);
  await page.evaluate(
    items => items.forEach(([key, value]) => sessionStorage.setItem(key, value)),
    entries
  );
}

/** Opens the preview as one device, with its own storage and its own link to the server. */
export async function launchApp(browser: Browser, options: LaunchOptions): Promise<RunningApp> {
  const proxy = await startTcpProxy(options.serverPort);
  const context = await browser.newContext({
    locale: LOCALES[options.language],
    colorScheme: options.theme,
    permissions: ['local-network-access', 'clipboard-read', 'clipboard-write', 'microphone'],
  });
  await servePreview(context);
  await observeMedia(context);

  const page = await context.newPage();
  const errors = collectErrors(page, options.allowedErrors);
  const device = await createDeviceDriver(page);
  await storeInitialState(page, options);
  await page.goto(`${PREVIEW_ORIGIN}/?server=${proxy.url}`);

  async function setAirplaneMode(isEnabled: boolean) {
    proxy.setConnected(!isEnabled);
    await context.setOffline(isEnabled);
  }

  return {
    page: Object.assign(page, { setAirplaneMode, device }),
    errors,
    async close() {
      await context.close();
      await proxy.close();
    },
  };
}
