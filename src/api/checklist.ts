import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createChecklistApi({ http, send }: ApiClient) {
  return {
    get: (roomId: string) =>
      send(signal =>
        http.GET('/rooms/{roomId}/checklist', { params: { path: { roomId } }, signal })
      ),
    addItem: (roomId: string, body: Schemas['AddChecklistItemRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/checklist/items', { params: { path: { roomId } }, body, signal })
      ),
    reset: (roomId: string, body: Schemas['ResetChecklistRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/checklist/reset', { params: { path: { roomId } }, body, signal })
      ),
    editItem: (itemId: string, body: Schemas['ChecklistItemRequest']) =>
      send(signal =>
        http.PATCH('/checklist-items/{itemId}', { params: { path: { itemId } }, body, signal })
      ),
    deleteItem: (itemId: string) =>
      send(signal =>
        http.DELETE('/checklist-items/{itemId}', { params: { path: { itemId } }, signal })
      ),
    moveItem: (itemId: string, body: Schemas['MoveChecklistItemRequest']) =>
      send(signal =>
        http.PUT('/checklist-items/{itemId}/position', {
          params: { path: { itemId } },
          body,
          signal,
        })
      ),
    tickItem: (itemId: string, body: Schemas['TickRequest']) =>
      send(signal =>
        http.PUT('/checklist-items/{itemId}/tick', { params: { path: { itemId } }, body, signal })
      ),
  };
}
