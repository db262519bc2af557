import { useWriteMutation, type Mutation } from '../state/useMutations';

export function usePinMessage(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, messageId) => api.rooms.pinMessage(roomId, { messageId }), roomId);
}

export function useUnpinMessage(roomId: string): Mutation<void, void> {
  return useWriteMutation(api => api.rooms.unpinMessage(roomId), roomId);
}

export function useMarkImportant(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, messageId) => api.messages.markImportant(messageId), roomId);
}

/** Deletes a message for the current user only. */
export function useHideMessage(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, messageId) => api.messages.hide(messageId), roomId);
}

/** Deletes a message for everyone. */
export function useDeleteMessage(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, messageId) => api.messages.delete(messageId), roomId);
}

export function useRestartReminders(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, messageId) => api.messages.restartReminders(messageId), roomId);
}
