import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Message } from '../api/types';
import { useOverview } from '../cache/useCachedQuery';
import { useAppSelector } from '../state/hooks';
import { useCurrentUser } from '../state/useSession';
import { applyLocalChanges } from './localChanges';

const NO_IDS: string[] = [];

/** Returns `messages` with the room's queued edits and reactions, and no blocked user's reaction. */
export function useLocalChanges(
  roomId: string,
  messages: Message[] | undefined
): Message[] | undefined {
  const userId = useCurrentUser().id;
  const { data: blockedIds = NO_IDS } = useOverview(overview => overview.blockedIds ?? NO_IDS);
  const entries = useAppSelector(
    state =>
      state.outbox
        .filter(entry => entry.kind === 'edit' || entry.kind === 'reaction')
        .filter(entry => entry.roomId === roomId),
    shallowEqual
  );
  // Reusing the previous copy of a changed message keeps its row from rendering again.
  const [copies] = useState(() => new WeakMap<Message, Message>());

  return useMemo(() => {
    if (entries.length === 0 && blockedIds.length === 0) {
      return messages;
    }
    return messages?.map(message => {
      const changed = applyLocalChanges(message, { userId, entries, blockedIds });
      if (changed === message) {
        return message;
      }
      const copy = replaceEqualDeep(copies.get(message), changed);
      copies.set(message, copy);
      return copy;
    });
  }, [messages, userId, entries, blockedIds, copies]);
}
