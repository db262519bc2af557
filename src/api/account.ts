import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createAccountApi({ http, send }: ApiClient) {
  return {
    get: () => send(signal => http.GET('/me', { signal })),
    update: (body: Schemas['UpdateMeRequest']) =>
      send(signal => http.PATCH('/me', { body, signal })),
    listChanges: (after: number) =>
      send(signal => http.GET('/me/changes', { params: { query: { after } }, signal })),
  };
}
