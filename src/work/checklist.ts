import type { ChecklistItem } from '../api/types';
import type { QueuedTick } from '../outbox/entries';
import type { StagedFile } from '../transfers/stagedFile';

export interface ChecklistRow extends ChecklistItem {
  /** Whether a tick of the item is in the outbox. */
  isQueued?: boolean;
  /** Replaces `photo` until it is uploaded. */
  queuedPhoto?: StagedFile;
}

export interface ItemMove {
  itemId: string;
  /** The item that will precede it. Undefined for the top. */
  afterItemId?: string;
}

/** Returns `row` as it will be once the server has the tick that `userId` queued. */
export function applyTick(row: ChecklistRow, tick: QueuedTick, userId: string): ChecklistRow {
  const { id, text, position } = row;
  if (!tick.done) {
    return { id, text, position, done: false, isQueued: true };
  }
  const tickedRow = row.done ? row : { ...row, done: true, doneBy: userId, doneAt: tick.tappedAt };
  const queuedPhoto = tick.files?.[0];
  const photoFields = queuedPhoto || tick.removesPhoto ? { photo: undefined, queuedPhoto } : {};
  return { ...tickedRow, ...photoFields, isQueued: true };
}

/** Returns `rows` itself when either item of the move has been deleted. */
export function applyMove(rows: ChecklistRow[], { itemId, afterItemId }: ItemMove): ChecklistRow[] {
  const movedRow = rows.find(({ id }) => id === itemId);
  const otherRows = rows.filter(row => row !== movedRow);
  const index = otherRows.findIndex(({ id }) => id === afterItemId) + 1;
  if (!movedRow || (afterItemId && index === 0)) {
    return rows;
  }
  return [...otherRows.slice(0, index), movedRow, ...otherRows.slice(index)];
}
