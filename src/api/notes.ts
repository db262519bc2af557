import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createNotesApi({ http, send }: ApiClient) {
  return {
    list: (roomId: string) =>
      send(signal => http.GET('/rooms/{roomId}/notes', { params: { path: { roomId } }, signal })),
    create: (roomId: string, body: Schemas['CreateNoteRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/notes', { params: { path: { roomId } }, body, signal })
      ),
    get: (noteId: string) =>
      send(signal => http.GET('/notes/{noteId}', { params: { path: { noteId } }, signal })),
    update: (noteId: string, body: Schemas['UpdateNoteRequest']) =>
      send(signal => http.PUT('/notes/{noteId}', { params: { path: { noteId } }, body, signal })),
    delete: (noteId: string) =>
      send(signal => http.DELETE('/notes/{noteId}', { params: { path: { noteId } }, signal })),
  };
}
