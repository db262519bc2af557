import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createDesktopLinksApi({ http, send }: ApiClient) {
  return {
    create: (body: Schemas['CreateDesktopLinkRequest']) =>
      send(signal => http.POST('/desktop-links', { body, signal })),
    preview: (body: Schemas['DesktopTokenRequest']) =>
      send(signal => http.POST('/desktop-links/preview', { body, signal })),
    approve: (body: Schemas['DesktopTokenRequest']) =>
      send(signal => http.POST('/desktop-links/approval', { body, signal })),
    collectSession: (body: Schemas['CollectDesktopSessionRequest']) =>
      send(signal => http.POST('/desktop-links/session', { body, signal })),
  };
}
