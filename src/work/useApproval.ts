import type { Schemas } from '../api/types';
import type { PickedFile } from '../native/mediaPicker';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';
import { createApprovalEntry, type ApprovalFields } from './workEntries';

/** Queues an approval request, also offline. */
export function useSendApproval(
  roomId: string
): Mutation<ApprovalFields & { files: PickedFile[] }, void> {
  return useEngineMutation(({ transfers }, { files, ...fields }) =>
    transfers.queueEntry(createApprovalEntry(roomId, fields), files)
  );
}

/** A decision is final, so it is never queued: the user must see that the server has it. */
export function useDecideApproval(
  roomId: string
): Mutation<Schemas['DecisionRequest'] & { messageId: string }, void> {
  return useWriteMutation(
    (api, { messageId, ...body }) => api.approvals.decide(messageId, body),
    roomId
  );
}

export function useWithdrawApproval(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, messageId) => api.approvals.withdraw(messageId), roomId);
}
