import type { ApiClient } from './client';
import type { Schemas } from './types';

const EXPORT_TIMEOUT_MS = 120_000;

export interface RecordFilter {
  type?: Schemas['RecordType'];
  state?: Schemas['RecordState'];
}

export function createRecordsApi({ http, send }: ApiClient) {
  return {
    list: (roomId: string, query: RecordFilter & { cursor?: number }) =>
      send(signal =>
        http.GET('/rooms/{roomId}/records', { params: { path: { roomId }, query }, signal })
      ),
    exportCsv: (
      roomId: string,
      query: RecordFilter & { timeZone: string; language: Schemas['Language'] }
    ) =>
      send(
        signal =>
          http.GET('/rooms/{roomId}/records/export', {
            params: { path: { roomId }, query },
            parseAs: 'text',
            signal,
          }),
        EXPORT_TIMEOUT_MS
      ),
  };
}
