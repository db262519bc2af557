import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';

import type { ListPosition } from './useListPosition';
import { useScrollAnchor } from './useScrollAnchor';
import { isScrolledToEnd } from './useScrollProgress';
import type { Timeline } from './useTimeline';

/**
 * Keeps a list that is at its end there when a row is appended, its last row grows or its viewport
 * is resized. FlashList's own autoscroll stops after one large step, such as a card or the keyboard.
 */
export function useEndFollowing(position: ListPosition, { rows, hasNewer }: Timeline) {
  const { listRef, hasJumped, initialIndex } = position;
  const startsAtEnd = !hasNewer && !(hasJumped && initialIndex !== undefined);
  const { saveAnchor, restoreAnchor } = useScrollAnchor(position, rows);
  const isFocused = useIsFocused();
  const lastKey = rows[rows.length - 1]?.key;
  const previousLastKeyRef = useRef(lastKey);
  const previousOffsetRef = useRef(0);
  const previousHeightRef = useRef(0);
  const lastRowRef = useRef<{ key?: string; height: number }>(undefined);
  const stateRef = useRef<'atEnd' | 'scrollingToEnd' | 'detached'>(
    startsAtEnd ? 'atEnd' : 'detached'
  );

  const followEnd = useCallback(() => {
    if (stateRef.current === 'detached') return;
    stateRef.current = 'scrollingToEnd';
    listRef.current?.scrollToEnd({ animated: false });
  }, [listRef]);

  useEffect(() => {
    if (lastKey !== previousLastKeyRef.current) followEnd();
    previousLastKeyRef.current = lastKey;
  }, [lastKey, followEnd]);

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
    const isResized = previousHeightRef.current > 0 && layout.height !== previousHeightRef.current;
    previousHeightRef.current = layout.height;
    if (isFocused && isResized) followEnd();
  }

  /** Other changes of the content size, such as older rows being measured, must not scroll. */
  function trackLastRow() {
    const layout = listRef.current?.getLayout(rows.length - 1);
    if (!isFocused || !layout?.isHeightMeasured) return;
    const previous = lastRowRef.current;
    lastRowRef.current = { key: lastKey, height: layout.height };
    if (previous && previous.key === lastKey && layout.height > previous.height) followEnd();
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

  return { trackLayout, trackLastRow, trackScroll };
}
