import { Circle, Path, Rect } from 'react-native-svg';

import { markColors } from '../../theme/boardColors';
import type { Point, Size } from './layout';

interface CellOutlineProps {
  color: string;
  /** 0.5 is a circle and 0 a square. */
  cornerRadius?: number;
  fillOpacity?: number;
  strokeWidth?: number;
}

export function CellOutline({
  color,
  cornerRadius = 0.5,
  fillOpacity = 0,
  strokeWidth = 0.07,
}: CellOutlineProps) {
  return (
    <Rect
      x={-0.46}
      y={-0.46}
      width={0.92}
      height={0.92}
      rx={cornerRadius}
      fill={color}
      fillOpacity={fillOpacity}
      stroke={color}
      strokeWidth={strokeWidth}
    />
  );
}

export function LastMoveDot() {
  return (
    <Circle r={0.12} fill={markColors.lastMove} stroke={markColors.blackInk} strokeWidth={0.025} />
  );
}

interface CrosshairProps {
  board: Size;
  center: Point;
  color: string;
  /** The width of the top and left margins that the lines leave free. */
  inset?: number;
}

/** Spans the board, so the selected cell can be read while a thumb covers it. */
export function Crosshair({ board, center: { x, y }, color, inset = 0 }: CrosshairProps) {
  const radius = 0.62;
  const horizontal = `M${inset} ${y}H${x - radius}M${x + radius} ${y}H${board.width}`;
  const vertical = `M${x} ${inset}V${y - radius}M${x} ${y + radius}V${board.height}`;
  return (
    <>
      <Path
        d={horizontal + vertical}
        stroke={color}
        strokeWidth={board.width / 130}
        opacity={0.8}
      />
      <Circle cx={x} cy={y} r={radius} fill="none" stroke={color} strokeWidth={board.width / 100} />
    </>
  );
}
