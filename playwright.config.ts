import { defineConfig } from '@playwright/test';

import type { AppearanceOptions } from './e2e/support/app';
import { findChromium } from './e2e/support/chromium';
import { languages } from './src/i18n/language';

const themes = ['light', 'dark'] as const;

// A run empties its output directory, so concurrent runs each need their own. Workers inherit this.
const runId = (process.env.NANGAN_E2E_RUN_ID ??= String(process.pid));

export default defineConfig<AppearanceOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `build/test-results/${runId}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Bangkok',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    ...languages.flatMap(language =>
      themes.map(theme => ({
        name: `screenshots-${language}-${theme}`,
        testDir: 'e2e/screenshots',
        use: { language, theme, deviceScaleFactor: 2 },
      }))
    ),
  ],
});
