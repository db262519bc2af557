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
    setPhoto: (roomId: string, body: Schemas['RoomPhotoRequest']) =>
      send(signal =>
        http.PUT('/rooms/{roomId}/photo', { params: { path: { roomId } }, body, signal })
      ),
    pinMessage: (roomId: string, body: Schemas['PinRequest']) =>
      send(signal =>
        http.PUT('/rooms/{roomId}/pin', { params: { path: { roomId } }, body, signal })
      ),
    unpinMessage: (roomId: string) =>
      send(signal => http.DELETE('/rooms/{roomId}/pin', { params: { path: { roomId } }, signal })),
    setReadMarker: (roomId: string, body: Schemas['ReadMarkerRequest']) =>
      send(signal =>
        http.PUT('/rooms/{roomId}/read-marker', { params: { path: { roomId } }, body, signal })
      ),
    listReadMarkers: (roomId: string) =>
      send(signal =>
        http.GET('/rooms/{roomId}/read-markers', { params: { path: { roomId } }, signal })
      ),
    listChanges: (roomId: string, after: number) =>
      send(signal =>
        http.GET('/rooms/{roomId}/changes', {
          params: { path: { roomId }, query: { after } },
          signal,
        })
      ),
    search: (roomId: string, query: { query: string }) =>
      send(signal =>
        http.GET('/rooms/{roomId}/search', { params: { path: { roomId }, query }, signal })
      ),
  };
}
