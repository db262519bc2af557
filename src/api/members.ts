import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createMembersApi({ http, send }: ApiClient) {
  return {
    list: (roomId: string) =>
      send(signal => http.GET('/rooms/{roomId}/members', { params: { path: { roomId } }, signal })),
    add: (roomId: string, body: Schemas['AddMembersRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/members', { params: { path: { roomId } }, body, signal })
      ),
    setRole: (roomId: string, userId: string, body: Schemas['RoleRequest']) =>
      send(signal =>
        http.PATCH('/rooms/{roomId}/members/{userId}', {
          params: { path: { roomId, userId } },
          body,
          signal,
        })
      ),
    remove: (roomId: string, userId: string) =>
      send(signal =>
        http.DELETE('/rooms/{roomId}/members/{userId}', {
          params: { path: { roomId, userId } },
          signal,
        })
      ),
  };
}
