import type { ApiClient } from './client';
import type { MediaCategory, Schemas } from './types';

interface PageQuery {
  before?: number;
  limit?: number;
}

export function createMessagesApi({ http, send }: ApiClient) {
  return {
    list: (roomId: string, query: PageQuery & { after?: number; around?: number } = {}) =>
      send(signal =>
        http.GET('/rooms/{roomId}/messages', { params: { path: { roomId }, query }, signal })
      ),
    send: (roomId: string, body: Schemas['SendMessageRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/messages', { params: { path: { roomId } }, body, signal })
      ),
    listMedia: (roomId: string, query: PageQuery & { category: MediaCategory }) =>
      send(signal =>
        http.GET('/rooms/{roomId}/media', { params: { path: { roomId }, query }, signal })
      ),
    search: (query: { query: string; roomId?: string; cursor?: string }) =>
      send(signal => http.GET('/search/messages', { params: { query }, signal })),
    edit: (messageId: string, body: Schemas['EditMessageRequest']) =>
      send(signal =>
        http.PATCH('/messages/{messageId}', { params: { path: { messageId } }, body, signal })
      ),
    setReaction: (messageId: string, body: Schemas['ReactionRequest']) =>
      send(signal =>
        http.PUT('/messages/{messageId}/reaction', {
          params: { path: { messageId } },
          body,
          signal,
        })
      ),
    delete: (messageId: string) =>
      send(signal =>
        http.DELETE('/messages/{messageId}', { params: { path: { messageId } }, signal })
      ),
    hide: (messageId: string) =>
      send(signal =>
        http.PUT('/messages/{messageId}/hidden', { params: { path: { messageId } }, signal })
      ),
    markImportant: (messageId: string) =>
      send(signal =>
        http.PUT('/messages/{messageId}/important', { params: { path: { messageId } }, signal })
      ),
    confirm: (messageId: string, body: Schemas['ConfirmRequest']) =>
      send(signal =>
        http.PUT('/messages/{messageId}/confirmation', {
          params: { path: { messageId } },
          body,
          signal,
        })
      ),
    listConfirmations: (messageId: string) =>
      send(signal =>
        http.GET('/messages/{messageId}/confirmations', { params: { path: { messageId } }, signal })
      ),
    restartReminders: (messageId: string) =>
      send(signal =>
        http.POST('/messages/{messageId}/reminders', { params: { path: { messageId } }, signal })
      ),
  };
}
