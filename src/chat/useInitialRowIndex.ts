import { useState } from 'react';

import type { TimelineRow } from './timelineRows';

/**
 * Returns the index at which a message list opens: that of the unread separator. The separator
 * can arrive after cached rows are displayed; it is ignored once `keepPosition` has been called.
 */
export function useInitialRowIndex(rows: TimelineRow[]) {
  const [initialIndex, setInitialIndex] = useState<number>();
  const [isPositionKept, setIsPositionKept] = useState(false);

  if (initialIndex === undefined && !isPositionKept) {
    const separatorIndex = rows.findIndex(row => row.type === 'unread');
    if (separatorIndex >= 0) setInitialIndex(separatorIndex);
  }
  return { initialIndex, keepPosition: () => setIsPositionKept(true) };
}
