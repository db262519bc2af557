import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createContactsApi({ http, send }: ApiClient) {
  return {
    list: () => send(signal => http.GET('/contacts', { signal })),
    lookUp: (body: Schemas['PhoneNumber']) =>
      send(signal => http.POST('/contacts/lookup', { body, signal })),
    add: (userId: string) =>
      send(signal => http.PUT('/contacts/{userId}', { params: { path: { userId } }, signal })),
    remove: (userId: string) =>
      send(signal => http.DELETE('/contacts/{userId}', { params: { path: { userId } }, signal })),
  };
}
