import { defineConfig } from '@playwright/test';

import type { AppearanceOptions } from './e2e/support/app';
import { CHROMIUM_FLAGS, findChromium } from './e2e/support/chromium';
import { languages } from './src/i18n/language';

const themes = ['light', 'dark'] as const;

// A run empties its output directory, so concurrent runs each need their own. Workers inherit this.
const runId = (process.env.NANGAN_E2E_RUN_ID ??= String(process.pid));

export default defineConfig<AppearanceOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `build/test-results/${runId}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Bangkok',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['e2e/screenshots/**', 'e2e/callChecks/**', 'e2e/performance/**'],
    },
    // Not part of `npm test`: one spec needs coturn's `turnserver`, and the other measures time.
    { name: 'call-checks', testDir: 'e2e/callChecks' },
    // Not part of `npm test`: it measures time, so it needs an idle machine.
    { name: 'performance', testDir: 'e2e/performance', workers: 1 },
    ...languages.flatMap(language =>
      themes.map(theme => ({
        name: `screenshots-${language}-${theme}`,
        testDir: 'e2e/screenshots',
        use: { language, theme, deviceScaleFactor: 2, isMobile: true },
      }))
    ),
  ],
});
