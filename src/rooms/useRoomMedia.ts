import { useMemo } from 'react';

import type { ApiError } from '../api/errors';
import type { MediaCategory, Message } from '../api/types';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import { usePageLoader } from './usePageLoader';

export interface RoomMedia extends CachedQuery<Message[]> {
  hasMore: boolean;
  loadMore(): void;
  isLoadingMore: boolean;
  moreError: ApiError | null;
}

/** Returns the room's messages in `category`, newest first. */
export function useRoomMedia(roomId: string, category: MediaCategory): RoomMedia {
  const { data: list, ...status } = useRoomCollection(roomId, category, value => value);
  const messages = list?.messages;
  const hasMore = list?.hasMore ?? false;
  const older = usePageLoader(roomId, hasMore, roomSync => roomSync.loadOlderMessages(category));
  return {
    ...status,
    data: useMemo(() => messages && [...messages].reverse(), [messages]),
    hasMore,
    loadMore: older.load,
    isLoadingMore: older.isLoading,
    moreError: older.error,
  };
}
