import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { isQueued, type TimelineRow } from './timelineRows';

/** The distance from the end, in viewport heights, within which the list follows new messages. */
export const AUTOSCROLL_THRESHOLD = 0.2;

function getRowSeq(row: TimelineRow): number {
  return row.type === 'message' && !isQueued(row.message) ? row.message.seq : 0;
}

/** Tracks whether a message list is at its end, and the highest `seq` that it has displayed. */
export function useScrollProgress(rows: TimelineRow[], initialSeenSeq: number) {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [viewableKeys, setViewableKeys] = useState<string[]>([]);
  const [seenSeq, setSeenSeq] = useState(initialSeenSeq);

  const onScroll = useCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const viewportHeight = nativeEvent.layoutMeasurement.height;
    const distance = nativeEvent.contentSize.height - nativeEvent.contentOffset.y - viewportHeight;
    setIsNearEnd(distance <= viewportHeight * AUTOSCROLL_THRESHOLD);
  }, []);

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TimelineRow>[] }) => {
      setViewableKeys(viewableItems.map(({ item }) => item.key));
      const viewableSeqs = viewableItems.map(({ item }) => getRowSeq(item));
      setSeenSeq(previousSeq => Math.max(previousSeq, ...viewableSeqs));
    },
    []
  );

  // A resize can bring the last row into view without a scroll event.
  const isAtEnd = isNearEnd || viewableKeys.includes(rows[rows.length - 1]?.key ?? '');
  return { isAtEnd, seenSeq, onScroll, onViewableItemsChanged };
}
