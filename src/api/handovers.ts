import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createHandoversApi({ http, send }: ApiClient) {
  return {
    create: (roomId: string, body: Schemas['CreateHandoverRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/handovers', { params: { path: { roomId } }, body, signal })
      ),
    addStep: (messageId: string, body: Schemas['HandoverStepRequest']) =>
      send(signal =>
        http.POST('/handovers/{messageId}/steps', { params: { path: { messageId } }, body, signal })
      ),
  };
}
