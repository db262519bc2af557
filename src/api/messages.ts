import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createMessagesApi({ http, send }: ApiClient) {
  return {
    list: (roomId: string, query: { before?: number; limit?: number } = {}) =>
      send(signal =>
        http.GET('/rooms/{roomId}/messages', { params: { path: { roomId }, query }, signal })
      ),
    send: (roomId: string, body: Schemas['SendMessageRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/messages', { params: { path: { roomId } }, body, signal })
      ),
  };
}
