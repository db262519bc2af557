import type { ItemMove } from '../work/checklist';

/** Returns the move that gives `itemId` the index `toIndex` in `items`. */
export function createMove(items: { id: string }[], itemId: string, toIndex: number): ItemMove {
  const otherItems = items.filter(({ id }) => id !== itemId);
  return { itemId, afterItemId: otherItems[toIndex - 1]?.id };
}
