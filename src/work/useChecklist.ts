import { useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { ApiError } from '../api/errors';
import { useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import type { PickedFile } from '../native/mediaPicker';
import type { QueuedTick } from '../outbox/entries';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { useIdempotentMutation } from '../state/useIdempotentMutation';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';
import { useCurrentUser } from '../state/useSession';
import { applyMove, applyTick, type ChecklistRow, type ItemMove } from './checklist';
import { createTickEntry } from './workEntries';

export type { ChecklistRow };

interface ChecklistView extends CachedQuery<{ runId: string; items: ChecklistRow[] }> {
  refusedTicks: QueuedTick[];
}

interface TickInput {
  itemId: string;
  done: boolean;
  /** Null removes the item's photo. */
  photo?: PickedFile | null;
}

function getMoveKey(roomId: string) {
  return `moveChecklistItem/${roomId}`;
}

/** Returns the room's checklist with the user's queued ticks and pending moves applied. */
export function useChecklist(roomId: string): ChecklistView {
  const userId = useCurrentUser().id;
  const { data: runId } = useRoomCollection(roomId, 'checklist', checklist => checklist.runId);
  const { data: items, ...status } = useRoomCollection(
    roomId,
    'checklist',
    checklist => checklist.items
  );
  const ticks = useAppSelector(
    state =>
      state.outbox.filter(entry => entry.kind === 'tick').filter(entry => entry.roomId === roomId),
    shallowEqual
  );
  const moves = useMutationState({
    filters: { mutationKey: [getMoveKey(roomId)], status: 'pending' },
    select: mutation => mutation.state.variables as ItemMove,
  });

  const data = useMemo(() => {
    if (!items || runId === undefined) {
      return undefined;
    }
    const rows = items.map(item =>
      ticks
        .filter(tick => tick.itemId === item.id && tick.runId === runId && !tick.errorCode)
        .reduce<ChecklistRow>((row, tick) => applyTick(row, tick, userId), item)
    );
    return { runId, items: moves.reduce(applyMove, rows) };
  }, [runId, items, ticks, moves, userId]);
  const refusedTicks = useMemo(() => ticks.filter(tick => tick.errorCode), [ticks]);
  return { ...status, data, refusedTicks };
}

/** Queues a tick for the run that the cache holds, with the current time, also offline. */
export function useTickItem(roomId: string): Mutation<TickInput, void> {
  const { cache } = useServices();
  return useEngineMutation(({ transfers }, { itemId, done, photo }) => {
    const checklist = cache.getCollection(roomId, 'checklist');
    const item = checklist?.items.find(({ id }) => id === itemId);
    if (!checklist || !item) {
      const message = `item ${itemId} is not in the checklist of room ${roomId}`;
      throw new ApiError({ code: 'checklist_item_not_found', message });
    }
    const fields = { roomId, itemId, title: item.text, runId: checklist.runId, done };
    const entry = createTickEntry({ ...fields, removesPhoto: photo === null });
    return transfers.queueEntry(entry, photo ? [photo] : []);
  });
}

export function useAddChecklistItem(roomId: string): Mutation<string, void> {
  return useIdempotentMutation(async ({ api, sync }, text, clientRequestId) => {
    await api.checklist.addItem(roomId, { clientRequestId, text });
    await sync.pullAfterWrite(roomId);
  });
}

export function useEditChecklistItem(
  roomId: string
): Mutation<{ itemId: string; text: string }, void> {
  return useWriteMutation(
    (api, { itemId, text }) => api.checklist.editItem(itemId, { text }),
    roomId
  );
}

export function useDeleteChecklistItem(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, itemId) => api.checklist.deleteItem(itemId), roomId);
}

export function useResetChecklist(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, runId) => api.checklist.reset(roomId, { runId }), roomId);
}

/** `useChecklist` shows a move while it is pending. A room's moves are sent one at a time. */
export function useMoveChecklistItem(roomId: string): Mutation<ItemMove, void> {
  const key = getMoveKey(roomId);
  return useWriteMutation(
    (api, { itemId, afterItemId }) => api.checklist.moveItem(itemId, { afterItemId }),
    roomId,
    { mutationKey: [key], scope: { id: key } }
  );
}
