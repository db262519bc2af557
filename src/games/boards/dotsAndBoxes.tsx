import { Circle, Path, Rect } from 'react-native-svg';

import { pieceColors, useBoardColors } from '../../theme/boardColors';
import { Positioned } from './BoardFrame';
import { createGridLayout, listIndexes, type BoardLayout } from './layout';
import { decodeOwner, getSideColorName } from './sides';

const HORIZONTAL_EDGE_COUNT = 30;
export const EDGE_COUNT = 60;

const dots = createGridLayout(6, 6, -0.1);

export function isHorizontalEdge(index: number): boolean {
  return index < HORIZONTAL_EDGE_COUNT;
}

/** Returns the two ends of an edge, or two opposite corners of a box, as indexes of dots. */
function getDotPair(index: number): [number, number] {
  const getTopLeftDot = (offset: number) => offset + Math.floor(offset / 5);
  if (isHorizontalEdge(index)) return [getTopLeftDot(index), getTopLeftDot(index) + 1];
  if (index < EDGE_COUNT) return [index - HORIZONTAL_EDGE_COUNT, index - HORIZONTAL_EDGE_COUNT + 6];
  return [getTopLeftDot(index - EDGE_COUNT), getTopLeftDot(index - EDGE_COUNT) + 7];
}

export const dotsLayout: BoardLayout = {
  ...dots,
  getCenter: index => {
    const [startDot, endDot] = getDotPair(index);
    const [start, end] = [dots.getCenter(startDot), dots.getCenter(endDot)];
    return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  },
  getCellName: index => getDotPair(index).map(dots.getCellName).join('–'),
};

export function Edge({ index, color, width }: { index: number; color: string; width: number }) {
  const path = isHorizontalEdge(index) ? 'M-0.5 0h1' : 'M0 -0.5v1';
  return <Path d={path} stroke={color} strokeWidth={width} />;
}

/** A drawn edge or a closed box. A box also shows its owner by a shape. */
export function OwnedCell({ index, value }: { index: number; value: number }) {
  const owner = decodeOwner(value);
  const { fill } = pieceColors[getSideColorName('dots_and_boxes', owner)];
  if (index < EDGE_COUNT) return <Edge index={index} color={fill} width={0.11} />;
  return (
    <>
      <Rect x={-0.39} y={-0.39} width={0.78} height={0.78} rx={0.09} fill={fill} opacity={0.3} />
      {owner === 0 ? (
        <Circle r={0.15} fill={fill} />
      ) : (
        <Path d="M0 -0.19L0.19 0L0 0.19L-0.19 0Z" fill={fill} />
      )}
    </>
  );
}

export function OwnedCells({ cells }: { cells: number[] }) {
  return cells.map(
    (value, index) =>
      value !== 0 && (
        <Positioned key={index} center={dotsLayout.getCenter(index)}>
          <OwnedCell index={index} value={value} />
        </Positioned>
      )
  );
}

export function DotsPaper() {
  return <Rect width={dots.width} height={dots.height} fill={useBoardColors().paper} />;
}

export function Dots() {
  const { paperInk } = useBoardColors();
  return listIndexes(36)
    .map(dots.getCenter)
    .map(({ x, y }, index) => <Circle key={index} cx={x} cy={y} r={0.1} fill={paperInk} />);
}
