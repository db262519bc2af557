import type { ApiClient } from './client';

/** The user waits for this check between a tap and the browser. */
export const LINK_CHECK_TIMEOUT_MS = 700;

export function createLinksApi({ http, send }: ApiClient) {
  return {
    check: (url: string) =>
      send(signal => http.POST('/links/check', { body: { url }, signal }), LINK_CHECK_TIMEOUT_MS),
  };
}
