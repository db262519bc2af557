import { useCallback, useRef, useState } from 'react';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../components/useStableCallback';
import { durationsMs } from '../theme';

const DROP_DURATION_MS = durationsMs.normal;
const REORDER_TIMEOUT_MS = 2 * DROP_DURATION_MS;

interface Row {
  id: string;
}

/**
 * Returns the ReorderableList props that turn a drop into one `onMove`. The list omits `onReorder`
 * when a row is released exactly on its target, so such a drop is completed after a timeout.
 */
export function useRowReordering(rows: Row[], onMove: (rowId: string, toIndex: number) => void) {
  const hasPendingDropRef = useRef(false);
  const [keyVersions, setKeyVersions] = useState<Record<string, number>>({});

  function completeDrop({ from, to }: ReorderableListReorderEvent) {
    const row = rows[from];
    if (hasPendingDropRef.current && row) onMove(row.id, to);
    hasPendingDropRef.current = false;
  }

  const completeUnreportedDrop = useStableCallback((drop: ReorderableListReorderEvent) => {
    if (!hasPendingDropRef.current) return;
    // A displaced cell keeps its translation until a new key remounts it.
    const nextVersions = { ...keyVersions };
    for (const { id } of rows.slice(
      Math.min(drop.from, drop.to),
      Math.max(drop.from, drop.to) + 1
    )) {
      nextVersions[id] = (keyVersions[id] ?? 0) + 1;
    }
    setKeyVersions(nextVersions);
    completeDrop(drop);
  });

  const startDrop = useStableCallback((drop: ReorderableListReorderEvent) => {
    hasPendingDropRef.current = true;
    setTimeout(() => completeUnreportedDrop(drop), REORDER_TIMEOUT_MS);
  });

  const onDragEnd = useCallback(
    (drop: ReorderableListReorderEvent) => {
      'worklet';
      if (drop.from !== drop.to) scheduleOnRN(startDrop, drop);
    },
    [startDrop]
  );

  return {
    keyExtractor: ({ id }: Row) => `${id}/${keyVersions[id] ?? 0}`,
    animationDuration: DROP_DURATION_MS,
    onDragEnd,
    onReorder: completeDrop,
  };
}
