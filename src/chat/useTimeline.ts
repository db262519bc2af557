import { useEffect, useMemo } from 'react';

import type { Room } from '../api/types';
import { buildTimelineRows } from '../messages/timelineRows';
import { useMessages } from '../rooms/useMessages';
import { useCurrentUser } from '../state/useSession';
import { useUnreadMarker } from '../summary/useUnreadMarker';

/** Opening a room fetches earlier pages for its first unread message up to this many messages. */
const MAX_PRELOADED_MESSAGE_COUNT = 500;

export type Timeline = ReturnType<typeof useTimeline>;

/** Returns a room's messages and rows. The unread separator stays where it was on opening. */
export function useTimeline(room: Room) {
  const currentUserId = useCurrentUser().id;
  const history = useMessages(room.id);
  const { data: messages, queuedMessages, hasOlder, isLoadingOlder, olderError } = history;
  const { hasNewer, loadOlder } = history;
  const unreadMarker = useUnreadMarker(room);

  const hasUnread = unreadMarker.unreadCount > 0;
  const oldestSeq = messages?.[0]?.seq ?? 0;
  const reachesMarker = !hasOlder || oldestSeq <= unreadMarker.lastReadSeq + 1;
  const needsOlderPage =
    hasUnread &&
    !reachesMarker &&
    !hasNewer &&
    (messages?.length ?? 0) < MAX_PRELOADED_MESSAGE_COUNT;

  useEffect(() => {
    if (needsOlderPage && !isLoadingOlder && !olderError) loadOlder();
  }, [needsOlderPage, isLoadingOlder, olderError, loadOlder, oldestSeq]);

  const rows = useMemo(
    () =>
      buildTimelineRows({
        messages: messages ?? [],
        queuedMessages,
        currentUserId,
        hasOlder,
        unreadMarker: hasUnread && reachesMarker ? unreadMarker : undefined,
      }),
    [messages, queuedMessages, currentUserId, hasOlder, unreadMarker, hasUnread, reachesMarker]
  );
  return { ...history, rows, unreadMarker };
}
