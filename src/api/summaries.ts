import type { ApiClient } from './client';
import type { Schemas } from './types';

/** Longer than the two minutes after which the server answers with `summary_timeout`. */
const SUMMARY_TIMEOUT_MS = 140_000;

export function createSummariesApi({ http, send }: ApiClient) {
  return {
    getStatus: (roomId: string) =>
      send(signal => http.GET('/rooms/{roomId}/summary', { params: { path: { roomId } }, signal })),
    create: (roomId: string, body: Schemas['SummaryRequest']) =>
      send(
        signal =>
          http.POST('/rooms/{roomId}/summary', { params: { path: { roomId } }, body, signal }),
        SUMMARY_TIMEOUT_MS
      ),
  };
}
