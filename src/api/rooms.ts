import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createRoomsApi({ http, send }: ApiClient) {
  return {
    list: () => send(signal => http.GET('/rooms', { signal })),
    create: (body: Schemas['CreateRoomRequest']) =>
      send(signal => http.POST('/rooms', { body, signal })),
    update: (roomId: string, body: Schemas['UpdateRoomRequest']) =>
      send(signal => http.PATCH('/rooms/{roomId}', { params: { path: { roomId } }, body, signal })),
    setMuted: (roomId: string, body: Schemas['MuteRequest']) =>
      send(signal =>
        http.PUT('/rooms/{roomId}/mute', { params: { path: { roomId } }, body, signal })
      ),
    setReadMarker: (roomId: string, body: Schemas['ReadMarkerRequest']) =>
      send(signal =>
        http.PUT('/rooms/{roomId}/read-marker', { params: { path: { roomId } }, body, signal })
      ),
    listChanges: (roomId: string, after: number) =>
      send(signal =>
        http.GET('/rooms/{roomId}/changes', {
          params: { path: { roomId }, query: { after } },
          signal,
        })
      ),
  };
}
