import { useCallback, useMemo } from 'react';

import type { ApiError } from '../api/errors';
import type { Message } from '../api/types';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import type { QueuedMessage } from '../outbox/entries';
import { useQueuedMessages } from '../outbox/useOutbox';
import { useCurrentUser } from '../session/useSession';
import { useEngineMutation } from '../state/useMutations';

export interface RoomMessages extends CachedQuery<Message[]> {
  /** The user's messages that `data` does not hold yet. They follow it on screen. */
  queuedMessages: QueuedMessage[];
  hasOlder: boolean;
  loadOlder(): void;
  isLoadingOlder: boolean;
  olderError: ApiError | null;
}

/** A message's event can arrive before the response that removes its outbox entry. */
function omitDelivered(entries: QueuedMessage[], messages: Message[] | undefined, userId: string) {
  if (entries.length === 0 || !messages) {
    return entries;
  }
  const ownMessages = messages.filter(message => message.senderId === userId);
  const deliveredIds = new Set(ownMessages.map(message => message.clientMessageId));
  return entries.filter(entry => !deliveredIds.has(entry.id));
}

/** Returns a room's messages, oldest first. */
export function useMessages(roomId: string): RoomMessages {
  const userId = useCurrentUser().id;
  const { data: history, ...status } = useRoomCollection(roomId, 'messages', value => value);
  const entries = useQueuedMessages(roomId);
  const { mutate, isPending, error } = useEngineMutation<void, void>(({ sync }) =>
    sync.getRoomSync(roomId).loadOlderMessages()
  );
  const messages = history?.messages;
  const hasOlder = history?.hasMore ?? false;

  return {
    ...status,
    data: messages,
    queuedMessages: useMemo(
      () => omitDelivered(entries, messages, userId),
      [entries, messages, userId]
    ),
    hasOlder,
    loadOlder: useCallback(() => {
      if (hasOlder && !isPending) {
        mutate();
      }
    }, [hasOlder, isPending, mutate]),
    isLoadingOlder: isPending,
    olderError: error,
  };
}
