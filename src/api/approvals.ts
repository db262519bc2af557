import type { ApiClient } from './client';
import type { Schemas } from './types';

export function createApprovalsApi({ http, send }: ApiClient) {
  return {
    create: (roomId: string, body: Schemas['CreateApprovalRequest']) =>
      send(signal =>
        http.POST('/rooms/{roomId}/approvals', { params: { path: { roomId } }, body, signal })
      ),
    decide: (messageId: string, body: Schemas['DecisionRequest']) =>
      send(signal =>
        http.POST('/approvals/{messageId}/decisions', {
          params: { path: { messageId } },
          body,
          signal,
        })
      ),
    withdraw: (messageId: string) =>
      send(signal =>
        http.PUT('/approvals/{messageId}/withdrawal', { params: { path: { messageId } }, signal })
      ),
  };
}
