import type { Page } from '@playwright/test';

const EXPECTED_ERROR_PATTERNS = [
  // Chromium logs refused requests and lost connections, both of which the app handles.
  /^Failed to load resource: (net::|the server responded with a status of 4)/,
  /^WebSocket connection to .* failed/,
  // react-native-modal subscribes to Android's Back button, which react-native-web lacks.
  /^BackHandler is not supported on web/,
];

/** Returns a list that collects the uncaught exceptions and unexpected console errors of `page`. */
export function collectErrors(page: Page, allowedPatterns: RegExp[]): string[] {
  const patterns = [...EXPECTED_ERROR_PATTERNS, ...allowedPatterns];
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !patterns.some(pattern => pattern.test(message.text()))) {
      errors.push(message.text());
    }
  });
  return errors;
}
