import { shallowEqual } from 'react-redux';

import type { Overview } from '../cache/overview';
import { useOverview } from '../cache/useCachedQuery';
import type {
  OutboxEntry,
  QueuedAlbumPhoto,
  QueuedEdit,
  QueuedHandoverStep,
  QueuedMessage,
  QueuedTick,
} from '../outbox/entries';
import { useAppSelector } from '../state/hooks';

export type TaskEntry =
  QueuedMessage | QueuedEdit | QueuedHandoverStep | QueuedTick | QueuedAlbumPhoto;

/** Joins the IDs, so that a change within a room does not render the caller again. */
function selectJoinedRoomIds({ rooms }: Overview): string {
  return Object.keys(rooms).sort().join();
}

/** A text is listed only if its room, which would show it, is missing from the loaded `roomIds`. */
function isListedInTasks(entry: OutboxEntry, roomIds: string[] | undefined): entry is TaskEntry {
  if (entry.kind === 'message' && (entry.handover ?? entry.approval)) {
    return true;
  }
  if (entry.kind === 'message' || entry.kind === 'edit') {
    return roomIds !== undefined && !roomIds.includes(entry.roomId);
  }
  return entry.kind === 'handoverStep' || entry.kind === 'tick' || entry.kind === 'albumPhoto';
}

/** Returns the refused cards, steps, ticks and album photos, and the texts of rooms that the user left. */
export function useRefusedEntries(): TaskEntry[] {
  const roomIds = useOverview(selectJoinedRoomIds).data?.split(',');
  return useAppSelector(
    ({ outbox }) =>
      outbox.filter(entry => entry.errorCode).filter(entry => isListedInTasks(entry, roomIds)),
    shallowEqual
  );
}
