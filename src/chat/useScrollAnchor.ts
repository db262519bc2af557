import { useRef } from 'react';

import type { TimelineRow } from '../messages/timelineRows';
import type { ListPosition } from './useListPosition';

/** Remembers a list's position as its top row, which stays valid when row heights change. */
export function useScrollAnchor({ listRef }: ListPosition, rows: TimelineRow[]) {
  const anchorRef = useRef<{ key: string; viewOffset: number }>(undefined);

  function saveAnchor(scrollOffset: number) {
    const list = listRef.current;
    if (!list) return;
    const index = list.getFirstVisibleIndex();
    const row = rows[index];
    const layout = list.getLayout(index);
    if (!row || !layout) return;
    const viewOffset = scrollOffset - list.getFirstItemOffset() - layout.y;
    anchorRef.current = { key: row.key, viewOffset };
  }

  function restoreAnchor() {
    if (!anchorRef.current) return;
    const { key, viewOffset } = anchorRef.current;
    const index = rows.findIndex(row => row.key === key);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewOffset });
  }

  return { saveAnchor, restoreAnchor };
}
