import type { Browser, BrowserContext, Page } from '@playwright/test';
import path from 'node:path';

import type { Language } from '../../src/i18n/language';
import { collectErrors } from './consoleErrors';
import { getBuildPaths } from './paths';
import { startTcpProxy } from './proxy';
import { createSessionEntries, type Session } from './storedSession';

const PREVIEW_ORIGIN = 'http://preview.localhost';
const LOCALES: Record<Language, string> = { en: 'en-US', th: 'th-TH' };

export interface AppearanceOptions {
  language: Language;
  theme: 'light' | 'dark';
}

interface LaunchOptions extends AppearanceOptions {
  serverPort: number;
  session?: Session;
  allowedErrors: RegExp[];
}

export interface AppPage extends Page {
  /** Cuts or restores this device's HTTP and WebSocket traffic. The page can still reload. */
  setAirplaneMode(isEnabled: boolean): Promise<void>;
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

/** Stores `session` once, from a blank page, so that a reload after Sign out stays signed out. */
async function storeSession(page: Page, session: Session): Promise<void> {
  const blankUrl = `${PREVIEW_ORIGIN}/blank`;
  await page.route(blankUrl, route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(blankUrl);
  const entries = [...(await createSessionEntries(session))];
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
    permissions: ['local-network-access'],
  });
  await servePreview(context);

  const page = await context.newPage();
  const errors = collectErrors(page, options.allowedErrors);
  if (options.session) {
    await storeSession(page, options.session);
  }
  await page.goto(`${PREVIEW_ORIGIN}/?server=${proxy.url}`);

  async function setAirplaneMode(isEnabled: boolean) {
    proxy.setConnected(!isEnabled);
    await context.setOffline(isEnabled);
  }

  return {
    page: Object.assign(page, { setAirplaneMode }),
    errors,
    async close() {
      await context.close();
      await proxy.close();
    },
  };
}
