import type { Page } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { th } from '../../src/i18n/th';

function listTexts(resource: object): string[] {
  return Object.values(resource).flatMap(value =>
    typeof value === 'string' ? value : listTexts(value)
  );
}

/** Returns the lines on `page` that are texts of the English resources and not of the Thai ones. */
export async function listUntranslatedLines(page: Page): Promise<string[]> {
  const [englishTexts, thaiTexts] = [listTexts(en), listTexts(th)];
  const lines = (await page.locator('body').innerText()).split('\n');
  return lines.filter(line => englishTexts.includes(line) && !thaiTexts.includes(line));
}
