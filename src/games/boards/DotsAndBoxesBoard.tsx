import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBoardColors } from '../../theme/boardColors';
import { BoardFrame, BoardLayer, Positioned } from './BoardFrame';
import type { BoardProps } from './boardProps';
import { CellTarget } from './CellTarget';
import {
  Dots,
  dotsLayout as layout,
  DotsPaper,
  Edge,
  EDGE_COUNT,
  isHorizontalEdge,
  OwnedCell,
  OwnedCells,
} from './dotsAndBoxes';
import { getSideName } from './gameTexts';
import { getBoxStyle } from './layout';
import { LastMoveDot } from './marks';
import { decodeOwner } from './sides';
import { APPEAR_MOTION, Sprite, type Motion } from './Sprite';
import { useMoveSelection } from './useMoveSelection';

// Squares of this size, turned by 45°, tile the board, so a tap selects the nearest edge.
const TARGET_SIZE = { width: Math.SQRT1_2, height: Math.SQRT1_2 };

function getMotion(index: number): Motion {
  if (index >= EDGE_COUNT) return APPEAR_MOTION;
  return isHorizontalEdge(index) ? { scaleX: [0, 1] } : { scaleY: [0, 1] };
}

export function DotsAndBoxesBoard(props: BoardProps) {
  const { game, view } = props;
  const { t } = useTranslation();
  const colors = useBoardColors();
  const selection = useMoveSelection(props);
  const lastEdges = view.lastMove?.path ?? [];
  const animatedCells = [...lastEdges, ...(view.lastMove?.affectedCells ?? [])];

  function renderEdges(edges: number[], color: string, width: number) {
    return edges.map(index => (
      <Positioned key={index} center={layout.getCenter(index)}>
        <Edge index={index} color={color} width={width} />
      </Positioned>
    ));
  }

  return (
    <BoardFrame board={layout}>
      <BoardLayer board={layout}>
        <DotsPaper />
        {renderEdges(selection.nextCells, colors.paperLine, 0.03)}
        {renderEdges(selection.path, colors.paperMark, 0.06)}
        <OwnedCells
          cells={view.cells.map((value, index) => (animatedCells.includes(index) ? 0 : value))}
        />
      </BoardLayer>
      {animatedCells.map(index => (
        <Sprite
          key={index}
          board={layout}
          center={layout.getCenter(index)}
          motion={getMotion(index)}
        >
          <OwnedCell index={index} value={view.cells[index] ?? 0} />
          {lastEdges.includes(index) && <LastMoveDot />}
        </Sprite>
      ))}
      <BoardLayer board={layout}>
        <Dots />
      </BoardLayer>
      {view.cells.slice(0, EDGE_COUNT).map((value, index) => {
        const content = value ? getSideName(game, decodeOwner(value), t) : t('boards.cells.empty');
        return (
          <CellTarget
            key={index}
            index={index}
            label={`${t('boards.cells.edge', { name: layout.getCellName(index) })}, ${content}`}
            view={view}
            selection={selection}
            style={[getBoxStyle(layout, layout.getCenter(index), TARGET_SIZE), styles.target]}
          />
        );
      })}
    </BoardFrame>
  );
}

const styles = StyleSheet.create({ target: { transform: [{ rotate: '45deg' }] } });
