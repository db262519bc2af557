import { createAccountApi } from './account';
import { createAuthApi } from './auth';
import { createApiClient, type ApiClientOptions } from './client';
import { createContactsApi } from './contacts';
import { createMembersApi } from './members';
import { createMessagesApi } from './messages';
import { createRoomsApi } from './rooms';

export type Api = ReturnType<typeof createApi>;

export function createApi(options: ApiClientOptions) {
  const client = createApiClient(options);
  return {
    account: createAccountApi(client),
    auth: createAuthApi(client),
    contacts: createContactsApi(client),
    members: createMembersApi(client),
    messages: createMessagesApi(client),
    rooms: createRoomsApi(client),
    close: client.close,
  };
}
