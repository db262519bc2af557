import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createSafetyApi({ http, send }: ApiClient) {
  return {
    listBlocks: () => send(signal => http.GET('/blocks', { signal })),
    block: (userId: string) =>
      send(signal => http.PUT('/blocks/{userId}', { params: { path: { userId } }, signal })),
    unblock: (userId: string) =>
      send(signal => http.DELETE('/blocks/{userId}', { params: { path: { userId } }, signal })),
    report: (body: Schemas['ReportRequest']) =>
      send(signal => http.POST('/reports', { body, signal })),
  };
}
