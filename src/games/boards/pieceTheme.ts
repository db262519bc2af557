import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { BoardColors, PieceColorName } from '../../theme/boardColors';
import type { ConfirmAction } from './ConfirmBar';
import type { BoardLayout } from './layout';

export interface PieceAppearance {
  colorName: PieceColorName;
  kind: number;
  variant?: string;
}

/** Describes how a game with at most one piece per cell is drawn. */
export interface PieceTheme {
  layout: BoardLayout;
  /** Whether the board is rotated for player 1. */
  hasSides?: boolean;
  renderSurface: (colors: BoardColors) => ReactNode;
  /** Draws a piece within one cell around the origin. */
  renderPiece: (piece: PieceAppearance) => ReactNode;
  /** Draws what lies in front of the pieces. */
  renderCover?: (colors: BoardColors) => ReactNode;
  getPieceName?: (piece: PieceAppearance, t: TFunction) => string;
  /** Returns the colour of legal moves and of the selection. */
  getMarkColor: (colors: BoardColors) => string;
  /** The corner radius of the marks around a cell. The default is a circle. */
  markCornerRadius?: number;
  /** The colour of the outlines along the last move. Without it, the last piece gets a dot. */
  lastMoveColor?: string;
  /** Omits the dots of legal moves where every empty cell would have one. */
  hidesLegalMoves?: boolean;
  /** `drop` makes each column one target. `flip` turns over the affected cells of a move. */
  effect?: 'drop' | 'flip';
  confirmAction?: ConfirmAction;
}
