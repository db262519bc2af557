import { Circle } from 'react-native-svg';

import { markColors, useBoardColors } from '../../theme/boardColors';
import { Positioned } from './BoardFrame';
import type { PieceLayerProps } from './boardProps';
import { CellOutline } from './marks';
import { decodeOwner, encodeOwner } from './sides';
import { Piece, pieceThemes } from './themes';

/** Marks the winning line, a check, the legal moves and the selection. */
export function PieceMarks({ game, variant, view, player, layout, selection }: PieceLayerProps) {
  const theme = pieceThemes[game];
  const markColor = theme.getMarkColor(useBoardColors());
  const { path, nextCells } = selection;
  const isOccupied = (index: number) => view.cells[index] !== 0;

  // In Chinese chess nearly every piece can move, so movable pieces are marked only under check.
  const marksOccupiedCells = game !== 'chinese_chess' || path.length > 0 || view.checkedCells;
  const selectedValue = view.cells[path[0] ?? -1] || encodeOwner(player);
  const previewCell = path.filter(index => !isOccupied(index)).at(-1);

  function renderOutlines(cells: number[] | undefined, color: string, weight: number) {
    return cells?.map((index, order) => (
      <Positioned key={order} center={layout.getCenter(index)}>
        <CellOutline
          color={color}
          cornerRadius={theme.markCornerRadius}
          strokeWidth={(weight * layout.width) / 100}
        />
      </Positioned>
    ));
  }

  const occupiedCells = marksOccupiedCells ? nextCells.filter(isOccupied) : [];
  const isOwnPiece = (index: number) => decodeOwner(view.cells[index] ?? 0) === player;
  const capturableCells = occupiedCells.filter(index => !isOwnPiece(index));
  const emptyCells = theme.hidesLegalMoves ? [] : nextCells.filter(index => !isOccupied(index));

  return (
    <>
      {renderOutlines(view.winningCells, markColors.winning, 1.2)}
      {renderOutlines(occupiedCells.filter(isOwnPiece), markColor, 0.8)}
      {renderOutlines(capturableCells, markColors.check, 1)}
      {renderOutlines(view.checkedCells, markColors.check, 1.6)}
      {emptyCells.map(index => (
        <Positioned key={index} center={layout.getCenter(index)}>
          <Circle r={0.23} fill={markColor} opacity={0.22} />
          <Circle r={0.12} fill={markColor} />
        </Positioned>
      ))}
      {previewCell !== undefined && (
        <Positioned center={layout.getCenter(previewCell)} opacity={0.8}>
          <Piece game={game} variant={variant} value={selectedValue} />
        </Positioned>
      )}
      {renderOutlines(path, markColor, 1.2)}
    </>
  );
}
