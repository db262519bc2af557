import { useTranslation } from 'react-i18next';

import type { PieceLayerProps } from './boardProps';
import { CellTarget } from './CellTarget';
import { getSideName } from './gameTexts';
import { CELL_SIZE, getBoxStyle, listIndexes } from './layout';
import { decodeOwner } from './sides';
import { decodePiece, pieceThemes } from './themes';

const DROP_COLUMN_COUNT = 7;

/** One tap target per cell, or per column where pieces drop. */
export function PieceTargets({ game, view, layout, selection }: PieceLayerProps) {
  const { t } = useTranslation();
  const theme = pieceThemes[game];

  function describeCell(index: number): string {
    const value = view.cells[index];
    if (!value) return t('boards.cells.empty');
    const side = getSideName(game, decodeOwner(value), t);
    const piece = theme.getPieceName?.(decodePiece(game, value), t);
    return piece ? t('boards.cells.piece', { side, piece }) : side;
  }

  const indexes = listIndexes(view.cells.length);
  if (theme.effect !== 'drop') {
    return indexes.map(index => (
      <CellTarget
        key={index}
        index={index}
        label={`${layout.getCellName(index)}, ${describeCell(index)}`}
        view={view}
        selection={selection}
        style={getBoxStyle(layout, layout.getCenter(index), CELL_SIZE)}
      />
    ));
  }

  return listIndexes(DROP_COLUMN_COUNT).map(column => {
    const cellsFromBottom = indexes.filter(index => index % DROP_COLUMN_COUNT === column).reverse();
    const discNames = cellsFromBottom.filter(index => view.cells[index]).map(describeCell);
    const center = { x: layout.getCenter(column).x, y: layout.height / 2 };
    return (
      <CellTarget
        key={column}
        index={cellsFromBottom.find(index => selection.nextCells.includes(index)) ?? column}
        label={[t('boards.cells.column', { number: column + 1 }), ...discNames].join(', ')}
        view={view}
        selection={selection}
        style={getBoxStyle(layout, center, { width: 1, height: layout.height })}
      />
    );
  });
}
