import { useEffect, useEffectEvent, useRef } from 'react';

import { useQueuedMessages } from '../outbox/useOutbox';

/** Calls `onQueued` when the user sends to the room, from its composer or from another screen. */
export function useMessageQueuedEffect(roomId: string, onQueued: () => void): void {
  const queuedCount = useQueuedMessages(roomId).length;
  const previousCountRef = useRef(queuedCount);
  const notifyQueued = useEffectEvent(onQueued);

  useEffect(() => {
    if (queuedCount > previousCountRef.current) notifyQueued();
    previousCountRef.current = queuedCount;
  }, [queuedCount]);
}
