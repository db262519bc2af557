import type { ReactNode } from 'react';

import type { GameName } from '../../view';
import type { PieceAppearance } from '../pieceTheme';
import { decodeKind, decodeOwner, getSideColorName } from '../sides';
import { checkersTheme } from './checkers';
import { chineseChessTheme } from './chineseChess';
import { connectFourTheme } from './connectFour';
import { gomokuTheme } from './gomoku';
import { morrisTheme } from './morris';
import { othelloTheme } from './othello';
import { ticTacToeTheme } from './ticTacToe';

export const pieceThemes = {
  checkers: checkersTheme,
  othello: othelloTheme,
  gomoku: gomokuTheme,
  tic_tac_toe: ticTacToeTheme,
  connect_four: connectFourTheme,
  nine_mens_morris: morrisTheme,
  chinese_chess: chineseChessTheme,
};

export type PieceGameName = keyof typeof pieceThemes;

export function isPieceGame(game: GameName): game is PieceGameName {
  return game in pieceThemes;
}

export function decodePiece(game: GameName, value: number, variant?: string): PieceAppearance {
  return {
    colorName: getSideColorName(game, decodeOwner(value)),
    kind: decodeKind(value),
    variant,
  };
}

interface PieceProps {
  game: PieceGameName;
  variant?: string;
  /** A cell value other than 0. */
  value: number;
}

export function Piece({ game, variant, value }: PieceProps): ReactNode {
  return pieceThemes[game].renderPiece(decodePiece(game, value, variant));
}
