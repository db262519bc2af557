import { useMemo } from 'react';

import type { ApiError } from '../api/errors';
import type { Message } from '../api/types';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import type { QueuedMessage } from '../outbox/entries';
import { useQueuedMessages } from '../outbox/useOutbox';
import { useCurrentUser } from '../state/useSession';
import { useLocalChanges } from './useLocalChanges';
import { useMessageWindow } from './useMessageWindow';
import { usePageLoader } from './usePageLoader';

export interface RoomMessages extends CachedQuery<Message[]> {
  /** The user's messages that `data` does not hold yet. They follow it on screen. */
  queuedMessages: QueuedMessage[];
  hasOlder: boolean;
  loadOlder(): void;
  isLoadingOlder: boolean;
  olderError: ApiError | null;
  /** Resolves once the messages around `seq` are cached. They replace `data` if they are old. */
  jumpTo(seq: number): Promise<void>;
  isJumping: boolean;
  /** Whether `data` is an old range. `queuedMessages` is then empty. */
  hasNewer: boolean;
  loadNewer(): void;
  isLoadingNewer: boolean;
  newerError: ApiError | null;
  returnToLatest(): void;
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
  const { data: history, error, refetch } = useRoomCollection(roomId, 'messages', value => value);
  const { range, ...windowControls } = useMessageWindow(roomId);
  const entries = useQueuedMessages(roomId);
  const messages = useLocalChanges(roomId, (range ?? history)?.messages);
  const hasOlder = (range ?? history)?.hasMore ?? false;
  const hasNewer = range !== undefined;
  const older = usePageLoader(roomId, hasOlder, roomSync =>
    roomSync.loadOlderMessages(hasNewer ? 'window' : 'messages')
  );
  const newer = usePageLoader(roomId, hasNewer, roomSync => roomSync.loadNewerMessages());

  return {
    ...windowControls,
    data: messages,
    error: messages ? null : error,
    refetch,
    queuedMessages: useMemo(
      () => (hasNewer ? [] : omitDelivered(entries, messages, userId)),
      [hasNewer, entries, messages, userId]
    ),
    hasOlder,
    loadOlder: older.load,
    isLoadingOlder: older.isLoading,
    olderError: older.error,
    hasNewer,
    loadNewer: newer.load,
    isLoadingNewer: newer.isLoading,
    newerError: newer.error,
  };
}
