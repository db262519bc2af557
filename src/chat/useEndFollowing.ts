import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';

import type { ListPosition } from './useListPosition';
import { useScrollAnchor } from './useScrollAnchor';
import { isScrolledToEnd } from './useScrollProgress';
import type { Timeline } from './useTimeline';

/**
 * Keeps a list that is at its end there when rows are appended or its viewport shrinks. FlashList's
 * own autoscroll stops after one large step, such as a tall row or the keyboard.
 */
export function useEndFollowing(position: ListPosition, { rows, hasNewer }: Timeline) {
  const { listRef } = position;
  const { saveAnchor, restoreAnchor } = useScrollAnchor(position, rows);
  const isFocused = useIsFocused();
  const lastKey = rows[rows.length - 1]?.key;
  const previousLastKeyRef = useRef(lastKey);
  const previousOffsetRef = useRef(0);
  const previousHeightRef = useRef(0);
  const stateRef = useRef<'atEnd' | 'scrollingToEnd' | 'detached'>(hasNewer ? 'detached' : 'atEnd');

  useEffect(() => {
    if (lastKey !== previousLastKeyRef.current && stateRef.current !== 'detached') {
      stateRef.current = 'scrollingToEnd';
      listRef.current?.scrollToEnd({ animated: false });
    }
    previousLastKeyRef.current = lastKey;
  }, [lastKey, listRef]);

  // A browser resets the offset of a list while another screen hides it.
  const returnToAnchor = useEffectEvent(restoreAnchor);
  useEffect(() => {
    if (stateRef.current === 'detached') {
      if (isFocused) returnToAnchor();
    } else if (!isFocused) {
      stateRef.current = 'scrollingToEnd';
      previousOffsetRef.current = 0;
    } else if (stateRef.current === 'scrollingToEnd') {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isFocused, listRef]);

  function trackLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < previousHeightRef.current;
    previousHeightRef.current = layout.height;
    if (isFocused && hasShrunk && stateRef.current !== 'detached') {
      stateRef.current = 'scrollingToEnd';
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  function trackScroll(event: NativeScrollEvent) {
    if (!isFocused) return;
    const isScrollingBack = event.contentOffset.y < previousOffsetRef.current;
    previousOffsetRef.current = event.contentOffset.y;
    if (!hasNewer && isScrolledToEnd(event)) {
      stateRef.current = 'atEnd';
    } else if (isScrollingBack || stateRef.current !== 'scrollingToEnd') {
      stateRef.current = 'detached';
      saveAnchor(event.contentOffset.y);
    }
  }

  return { trackLayout, trackScroll };
}
