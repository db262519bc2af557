import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useErrorToast } from '../components/useErrorToast';
import { findRowIndex, getRowSeq, type TimelineRow } from '../messages/timelineRows';
import { useInitialRowIndex } from './useInitialRowIndex';
import type { Timeline } from './useTimeline';

const HIGHLIGHT_DURATION_MS = 2500;

/** Where the user last asked to go: the message at `seq`, or without it the end of the room. */
interface Jump {
  id: number;
  seq?: number;
}

export type ListPosition = ReturnType<typeof useListPosition>;

/**
 * Decides where a room's list stands: at `initialSeq` or the first unread message on opening, then
 * wherever the user jumps. FlashList applies `initialIndex` only on mount, so `listKey` remounts it.
 */
export function useListPosition(timeline: Timeline, initialSeq: number | undefined) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const unread = useInitialRowIndex(timeline.rows);
  const [jump, setJump] = useState<Jump>();
  const [fadedJumpId, setFadedJumpId] = useState<number>();

  const jumpIndex = jump?.seq === undefined ? undefined : findRowIndex(timeline, jump.seq);
  const arrivedJumpId = jumpIndex === undefined ? undefined : jump?.id;

  function startJump(seq?: number) {
    setJump(previous => ({ id: (previous?.id ?? 0) + 1, seq }));
  }

  function jumpToMessage(seq: number) {
    timeline.jumpTo(seq).then(() => startJump(seq), showError);
  }

  function showLatest() {
    unread.keepPosition();
    if (timeline.hasNewer) {
      timeline.returnToLatest();
      startJump();
    } else {
      listRef.current?.scrollToEnd();
    }
  }

  const jumpToInitialMessage = useEffectEvent(jumpToMessage);
  useEffect(() => {
    if (initialSeq !== undefined) jumpToInitialMessage(initialSeq);
  }, [initialSeq]);

  const reportHiddenTarget = useEffectEvent(() => {
    if (!timeline.rows.some(row => getRowSeq(row) === jump?.seq)) {
      showToast(t('chat.room.messageHidden'));
    }
  });
  useEffect(() => {
    if (arrivedJumpId === undefined) return undefined;
    reportHiddenTarget();
    const timer = setTimeout(() => setFadedJumpId(arrivedJumpId), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [arrivedJumpId]);

  const initialIndex = jump ? jumpIndex : unread.initialIndex;
  return {
    listRef,
    listKey: `${jump?.id ?? 0}:${initialIndex === undefined ? 'end' : 'row'}`,
    initialIndex,
    hasJumped: jump !== undefined,
    highlightedSeq: jump?.id === fadedJumpId ? undefined : jump?.seq,
    keepPosition: unread.keepPosition,
    jumpToMessage,
    showLatest,
  };
}
