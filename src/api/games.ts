import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createGamesApi({ http, send }: ApiClient) {
  return {
    create: (roomId: string, body: Schemas['CreateGameRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/games', { params: { path: { roomId } }, body, signal })
      ),
    get: (messageId: string) =>
      send(signal => http.GET('/games/{messageId}', { params: { path: { messageId } }, signal })),
    addAction: (messageId: string, body: Schemas['GameActionRequest']) =>
      send(signal =>
        http.POST('/games/{messageId}/actions', { params: { path: { messageId } }, body, signal })
      ),
    addMove: (messageId: string, body: Schemas['GameMoveRequest']) =>
      send(signal =>
        http.POST('/games/{messageId}/moves', { params: { path: { messageId } }, body, signal })
      ),
    createRematch: (messageId: string, body: Schemas['RematchRequest']) =>
      send(signal =>
        http.POST('/games/{messageId}/rematch', { params: { path: { messageId } }, body, signal })
      ),
  };
}
