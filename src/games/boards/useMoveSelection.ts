import { useState } from 'react';

import type { GameView, Move } from '../view';
import { applyTap, isCompleteMove, listNextCells } from './tapPath';

export interface MoveInput {
  view: GameView;
  disabled: boolean;
  onMove: (move: Move) => void;
}

export interface MoveSelection {
  /** The cells tapped so far. While the board is disabled, it is the move that was submitted. */
  path: number[];
  nextCells: number[];
  canConfirm: boolean;
  canTapCell: (index: number) => boolean;
  tapCell: (index: number) => void;
  confirmMove: () => void;
}

const EMPTY_DRAFT = { path: [] as number[], isSubmitted: false };

/** Collects taps into a legal move, which is submitted at once unless it needs confirmation. */
export function useMoveSelection(
  { view, disabled, onMove }: MoveInput,
  needsConfirmation = false
): MoveSelection {
  const positionKey = JSON.stringify([view.cells, view.legalMoves]);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [previous, setPrevious] = useState({ positionKey, disabled });
  if (previous.positionKey !== positionKey || previous.disabled !== disabled) {
    setPrevious({ positionKey, disabled });
    const hasSubmissionEnded = draft.isSubmitted && !disabled;
    if (previous.positionKey !== positionKey || hasSubmissionEnded) setDraft(EMPTY_DRAFT);
  }

  const legalMoves = disabled ? [] : view.legalMoves;
  const path = draft.isSubmitted && !disabled ? [] : draft.path;
  const nextCells = listNextCells(legalMoves, path);

  function submitMove(move: Move) {
    setDraft({ path: move, isSubmitted: true });
    onMove(move);
  }

  return {
    path,
    nextCells,
    canConfirm: isCompleteMove(legalMoves, path),
    canTapCell: index =>
      !disabled && (nextCells.includes(index) || applyTap(legalMoves, path, index) !== path),
    tapCell: index => {
      const nextPath = applyTap(legalMoves, path, index);
      if (!needsConfirmation && isCompleteMove(legalMoves, nextPath)) submitMove(nextPath);
      else setDraft({ path: nextPath, isSubmitted: false });
    },
    confirmMove: () => submitMove(path),
  };
}
