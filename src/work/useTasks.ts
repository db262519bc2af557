import { useMemo } from 'react';

import type { Cache } from '../cache/cache';
import { useUserList, type CachedQuery } from '../cache/useCachedQuery';
import { useCurrentTime } from '../components/useCurrentTime';
import type { QueuedMessage } from '../outbox/entries';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { useCurrentUser } from '../state/useSession';
import { compareTasks, createTaskItem, type TaskItem } from './tasks';
import { useRefusedEntries, type TaskEntry } from './useRefusedEntries';

export type { TaskItem };

interface Tasks extends CachedQuery<TaskItem[]> {
  /** The user's handovers and approval requests that are waiting to be sent. */
  queuedCards: QueuedMessage[];
  refusedEntries: TaskEntry[];
}

/** A card's task can arrive before the response that removes its outbox entry. */
function isDelivered({ id, roomId }: QueuedMessage, cache: Cache): boolean {
  const messages = cache.getCollection(roomId, 'messages')?.messages ?? [];
  return messages.some(message => message.clientMessageId === id);
}

/** Returns the tasks of all rooms, in display order. */
export function useTasks(): Tasks {
  const { cache } = useServices();
  const userId = useCurrentUser().id;
  const { data: tasks, ...status } = useUserList('tasks');
  const outbox = useAppSelector(state => state.outbox);
  const refusedEntries = useRefusedEntries();
  const nowMs = useCurrentTime();
  const lists = useMemo(
    () => ({
      data: tasks?.map(task => createTaskItem(task, outbox, userId, nowMs)).sort(compareTasks),
      queuedCards: outbox
        .filter(entry => entry.kind === 'message')
        .filter(entry => !entry.errorCode)
        .filter(entry => (entry.handover ?? entry.approval) && !isDelivered(entry, cache)),
    }),
    [tasks, outbox, userId, nowMs, cache]
  );
  return { ...status, ...lists, refusedEntries };
}

/** Counts the tasks on which the user still has to act. */
export function useTaskBadgeCount(): number {
  const userId = useCurrentUser().id;
  const { data: tasks = [] } = useUserList('tasks');
  return useAppSelector(
    ({ outbox }) =>
      tasks.filter(task => createTaskItem(task, outbox, userId, Date.now()).needsAction).length
  );
}
