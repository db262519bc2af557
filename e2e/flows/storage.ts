import type { Page } from '@playwright/test';

import { STORAGE_KEY_PREFIX } from '../../dev/preview/storageKeys';

/** Restarts the app without its stored cache, so that it has nothing to show until it has loaded. */
export async function restartWithoutCache(page: Page) {
  await page.addInitScript(cacheKey => {
    const keys = Object.keys(sessionStorage).filter(key => key.startsWith(cacheKey));
    keys.forEach(key => sessionStorage.removeItem(key));
  }, `${STORAGE_KEY_PREFIX}cache`);
  await page.reload();
}
