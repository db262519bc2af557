import { useEffect, useEffectEvent, useState } from 'react';

import type { ListPosition } from './useListPosition';

/** Leaves some earlier messages visible above the target of a jump. */
const JUMP_OFFSET = { viewOffset: -96 };
/** FlashList repeats its own initial scroll for 100 ms after the first layout. */
const ALIGNMENT_DELAY_MS = 150;

/**
 * Returns the list props that place the target of a jump. The initial scroll relies on estimated
 * row heights, so the target is aligned again once the rows around it are measured.
 */
export function useJumpAlignment({ listRef, initialIndex, hasJumped }: ListPosition) {
  const [isLoaded, setIsLoaded] = useState(false);
  const targetIndex = hasJumped ? initialIndex : undefined;

  const alignTarget = useEffectEvent(() => {
    if (targetIndex === undefined) return;
    void listRef.current?.scrollToIndex({ index: targetIndex, ...JUMP_OFFSET });
  });
  useEffect(() => {
    if (!isLoaded) return undefined;
    const timer = setTimeout(() => alignTarget(), ALIGNMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  if (targetIndex === undefined) return undefined;
  return { initialScrollIndexParams: JUMP_OFFSET, onLoad: () => setIsLoaded(true) };
}
