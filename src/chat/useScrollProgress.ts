import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import { getRowSeq, type TimelineRow } from '../messages/timelineRows';

/** The distance from the end, in viewport heights, within which the list follows new messages. */
export const AUTOSCROLL_THRESHOLD = 0.2;

export function isScrolledToEnd(event: NativeScrollEvent): boolean {
  const viewportHeight = event.layoutMeasurement.height;
  const distance = event.contentSize.height - event.contentOffset.y - viewportHeight;
  return distance <= viewportHeight * AUTOSCROLL_THRESHOLD;
}

/** Tracks whether a message list is at its end, and the highest `seq` that it has displayed. */
export function useScrollProgress(rows: TimelineRow[], initialSeenSeq: number) {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [viewableKeys, setViewableKeys] = useState<string[]>([]);
  const [seenSeq, setSeenSeq] = useState(initialSeenSeq);

  const trackScroll = (event: NativeScrollEvent) => setIsNearEnd(isScrolledToEnd(event));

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
  return { isAtEnd, seenSeq, trackScroll, onViewableItemsChanged };
}
