import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createInvitesApi({ http, send }: ApiClient) {
  return {
    get: (roomId: string) =>
      send(signal => http.GET('/rooms/{roomId}/invite', { params: { path: { roomId } }, signal })),
    reset: (roomId: string) =>
      send(signal =>
        http.POST('/rooms/{roomId}/invite/reset', { params: { path: { roomId } }, signal })
      ),
    preview: (body: Schemas['CodeRequest']) =>
      send(signal => http.POST('/invites/preview', { body, signal })),
    join: (body: Schemas['CodeRequest']) =>
      send(signal => http.POST('/invites/join', { body, signal })),
  };
}
