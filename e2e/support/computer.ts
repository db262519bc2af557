import { devices, expect, type BrowserContext, type Page } from '@playwright/test';

import { expectLabelledControls } from './accessibleNames';
import { LOCALES } from './app';
import { observeMedia } from './audio';
import { collectErrors } from './consoleErrors';
import { test as phoneTest } from './fixtures';

interface ComputerFixtures {
  /** A browser whose pages fail the test with a console error, such as a CSP violation. */
  computerContext: BrowserContext;
  /** Opens the computer client, as the server serves it, in a new tab of `computerContext`. */
  openComputer: () => Promise<Page>;
}

export const test = phoneTest.extend<ComputerFixtures>({
  computerContext: async ({ browser, language, theme }, use) => {
    const context = await browser.newContext({
      userAgent: devices['Desktop Chrome'].userAgent,
      viewport: { width: 1280, height: 800 },
      isMobile: false,
      locale: LOCALES[language],
      colorScheme: theme,
      permissions: ['notifications', 'microphone'],
    });
    await observeMedia(context);
    const errorLists: string[][] = [];
    context.on('page', page => errorLists.push(collectErrors(page, [])));
    await use(context);
    await expectLabelledControls(context.pages());
    await context.close();
    expect(errorLists.flat(), 'unexpected console errors').toEqual([]);
  },

  openComputer: ({ computerContext, server }, use) =>
    use(async () => {
      const page = await computerContext.newPage();
      await page.goto(`${server.url}/app/`);
      return page;
    }),
});
