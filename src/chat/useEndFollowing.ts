import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { ListPosition } from './useListPosition';
import { isScrolledToEnd } from './useScrollProgress';
import type { Timeline } from './useTimeline';

/**
 * Keeps a list that is at its end there when rows are appended, and returns its scroll listener.
 * FlashList's own autoscroll stops when a tall row arrives before the previous scroll has ended.
 */
export function useEndFollowing({ listRef }: ListPosition, { rows, hasNewer }: Timeline) {
  const isFocused = useIsFocused();
  const lastKey = rows[rows.length - 1]?.key;
  const previousLastKeyRef = useRef(lastKey);
  const previousOffsetRef = useRef(0);
  const stateRef = useRef<'atEnd' | 'scrollingToEnd' | 'detached'>(hasNewer ? 'detached' : 'atEnd');

  useEffect(() => {
    if (lastKey !== previousLastKeyRef.current && stateRef.current !== 'detached') {
      stateRef.current = 'scrollingToEnd';
      listRef.current?.scrollToEnd({ animated: false });
    }
    previousLastKeyRef.current = lastKey;
  }, [lastKey, listRef]);

  // A browser resets the offset of a list while another screen hides it.
  useEffect(() => {
    if (stateRef.current === 'detached') return;
    if (!isFocused) {
      stateRef.current = 'scrollingToEnd';
      previousOffsetRef.current = 0;
    } else if (stateRef.current === 'scrollingToEnd') {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isFocused, listRef]);

  return function trackScroll(event: NativeScrollEvent) {
    if (!isFocused) return;
    const isScrollingBack = event.contentOffset.y < previousOffsetRef.current;
    previousOffsetRef.current = event.contentOffset.y;
    if (!hasNewer && isScrolledToEnd(event)) {
      stateRef.current = 'atEnd';
    } else if (isScrollingBack || stateRef.current !== 'scrollingToEnd') {
      stateRef.current = 'detached';
    }
  };
}
