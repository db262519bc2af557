import type { Page } from '@playwright/test';

/** Holds the requests that match `pattern`. The returned function fails them and later ones. */
export async function holdRequests(page: Page, pattern: string | RegExp) {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(pattern, async route => {
    await failure;
    await route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'internal_error', message: 'failed by the test' },
    });
  });
  return failRequests;
}
