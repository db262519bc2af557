import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Layout heights are rounded separately, so equal ones can differ by a fraction. */
const HEIGHT_TOLERANCE = 1;

/** Reports whether the content of the scroll view that receives `scrollProps` is taller than it. */
export function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: contentHeight > viewportHeight + HEIGHT_TOLERANCE,
    scrollProps: {
      onLayout: (event: LayoutChangeEvent) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width: number, height: number) => setContentHeight(height),
    },
  };
}
