import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PermissionStatuses } from '../../dev/fakes/permissions';
import { createI18n } from '../../src/i18n/createI18n';
import type { Language } from '../../src/i18n/language';
import { expectLabelledControls } from './accessibleNames';
import { Api, getResponseData, type Credentials } from './api';
import { launchApp, type AppearanceOptions, type AppPage, type RunningApp } from './app';
import { DevServer } from './devServer';
import { captureScreenshot } from './screenshots';
import type { Session } from './storedSession';

export interface OpenAppOptions extends Partial<AppearanceOptions> {
  /** Signs in as this account. Without it, the app starts as a new install. */
  account?: Credentials;
  /** Console errors that this test provokes, such as a response with status 500. */
  allowedErrors?: RegExp[];
  /** The initial statuses. An omitted permission is granted. */
  permissions?: Partial<PermissionStatuses>;
}

interface Fixtures extends AppearanceOptions {
  /** A freshly seeded dev server of this test. */
  server: DevServer;
  api: Api;
  /**
   * Opens the app on a new device. An unexpected console error on it fails the test, as does an
   * unlabelled control on its last screen.
   */
  openApp: (options?: OpenAppOptions) => Promise<AppPage>;
  /** Translates into the project's language. */
  t: TFunction;
  /** Writes build/screenshots/<name>.<language>.<theme>.png. An unlabelled control fails the test. */
  capture: (page: Page, name: string) => Promise<void>;
}

async function createSession(api: Api, account: Credentials, language: Language): Promise<Session> {
  const { client, token } = await api.signIn(account);
  return { token, user: await getResponseData(client.PATCH('/me', { body: { language } })) };
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  theme: ['light', { option: true }],

  server: async ({}, use, testInfo) => {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'nangan-data-'));
    const server = new DevServer(dataDirectory);
    try {
      await server.start();
      await use(server);
    } finally {
      await server.kill();
      await rm(dataDirectory, { recursive: true });
    }
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', { body: server.log });
    }
  },

  api: ({ server }, use) => use(new Api(server.url)),

  openApp: async ({ browser, server, api, language, theme }, use) => {
    const apps: RunningApp[] = [];

    await use(async ({ account, allowedErrors = [], permissions, ...overrides } = {}) => {
      const appearance = { language, theme, ...overrides };
      const session = account && (await createSession(api, account, appearance.language));
      const app = await launchApp(browser, {
        ...appearance,
        serverUrl: server.url,
        session,
        allowedErrors,
        permissions,
      });
      apps.push(app);
      return app.page;
    });

    await expectLabelledControls(apps.map(app => app.page));
    const errors = apps.flatMap(app => app.errors);
    await Promise.all(apps.map(app => app.close()));
    expect(errors, 'unexpected console errors').toEqual([]);
  },

  t: ({ language }, use) => use(createI18n(language).t),

  capture: ({ language, theme }, use) =>
    use(async (page, name) => {
      await captureScreenshot(page, `${name}.${language}.${theme}.png`);
      await expectLabelledControls([page]);
    }),
});
