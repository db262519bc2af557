import type { Page } from '@playwright/test';

import { en } from '../../src/i18n/en';
import { th } from '../../src/i18n/th';

function listTexts(resource: object): string[] {
  return Object.values(resource).flatMap(value =>
    typeof value === 'string' ? value : listTexts(value)
  );
}

const thaiTexts = new Set(listTexts(th));
const englishOnlyTexts = new Set(
  listTexts(en)
    .filter(text => !thaiTexts.has(text))
    .map(text => text.toLowerCase())
);

/**
 * Returns the visible lines, labels and placeholders of `page` that are texts of the English
 * resources and not of the Thai ones. Case is ignored, because section labels are uppercase.
 */
export async function listUntranslatedTexts(page: Page): Promise<string[]> {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...Array.from(document.querySelectorAll('[aria-label], [placeholder]'))
      .filter(element => element.checkVisibility())
      .flatMap(element => [element.ariaLabel ?? '', element.getAttribute('placeholder') ?? '']),
  ]);
  return texts.filter(text => englishOnlyTexts.has(text.toLowerCase()));
}
