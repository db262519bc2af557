import { createAccountApi } from './account';
import { createAlbumsApi } from './albums';
import { createApprovalsApi } from './approvals';
import { createAttachmentsApi } from './attachments';
import { createAuthApi } from './auth';
import { createChecklistApi } from './checklist';
import { createApiClient, type ApiClientOptions } from './client';
import { createContactsApi } from './contacts';
import { createDesktopLinksApi } from './desktopLinks';
import { createDevicesApi } from './devices';
import { createGamesApi } from './games';
import { createHandoversApi } from './handovers';
import { createInvitesApi } from './invites';
import { createLinksApi } from './links';
import { createMembersApi } from './members';
import { createMessagesApi } from './messages';
import { createNotesApi } from './notes';
import { createRecordsApi } from './records';
import { createRoomsApi } from './rooms';
import { createSafetyApi } from './safety';
import { createSummariesApi } from './summaries';
import { createTasksApi } from './tasks';

export type Api = ReturnType<typeof createApi>;

export function createApi(options: ApiClientOptions) {
  const client = createApiClient(options);
  return {
    account: createAccountApi(client),
    albums: createAlbumsApi(client),
    approvals: createApprovalsApi(client),
    attachments: createAttachmentsApi(client),
    auth: createAuthApi(client),
    checklist: createChecklistApi(client),
    contacts: createContactsApi(client),
    desktopLinks: createDesktopLinksApi(client),
    devices: createDevicesApi(client),
    games: createGamesApi(client),
    handovers: createHandoversApi(client),
    invites: createInvitesApi(client),
    links: createLinksApi(client),
    members: createMembersApi(client),
    messages: createMessagesApi(client),
    notes: createNotesApi(client),
    records: createRecordsApi(client),
    rooms: createRoomsApi(client),
    safety: createSafetyApi(client),
    summaries: createSummariesApi(client),
    tasks: createTasksApi(client),
    close: client.close,
  };
}
