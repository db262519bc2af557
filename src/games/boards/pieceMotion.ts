import { durationsMs } from '../../theme';
import type { GameView } from '../view';
import type { BoardLayout } from './layout';
import type { PieceTheme } from './pieceTheme';
import { encodeOwner } from './sides';
import { APPEAR_MOTION, type Motion } from './Sprite';

const FLIP_DURATION_MS = 2 * durationsMs.normal;
const DROP_BOUNCE_HEIGHT = 0.25;

export interface PieceSprite {
  index: number;
  value: number;
  motion: Motion;
}

/** Returns the cells that the last moved piece visited, without a captured cell that was tapped. */
export function listVisitedCells({ lastMove, cells }: GameView): number[] {
  const path = lastMove?.path.filter(index => index >= 0) ?? [];
  const lastIndex = path.at(-1);
  return lastIndex !== undefined && cells[lastIndex] === 0 ? path.slice(0, -1) : path;
}

/** Returns the animated pieces of the last move, from back to front. The moved piece is last. */
export function listPieceSprites(
  view: GameView,
  layout: BoardLayout,
  effect: PieceTheme['effect']
): PieceSprite[] {
  const visitedCells = listVisitedCells(view);
  const destination = visitedCells.at(-1);
  if (!view.lastMove || destination === undefined) return [];

  const { player, captures = [], affectedCells = [] } = view.lastMove;
  const waypoints = visitedCells.slice(0, -1).map(layout.getCenter);
  const captured = captures.map((capture, step) => ({
    ...capture,
    motion: { opacity: [1, 0], delayMs: (step + 0.5) * durationsMs.normal },
  }));
  const flipped = (effect === 'flip' ? affectedCells : []).flatMap(index => [
    {
      index,
      value: encodeOwner(1 - player),
      motion: { scaleX: [1, 0, 0], durationMs: FLIP_DURATION_MS },
    },
    {
      index,
      value: encodeOwner(player),
      motion: { scaleX: [0, 0, 1], durationMs: FLIP_DURATION_MS },
    },
  ]);

  let motion = APPEAR_MOTION;
  if (effect === 'drop') motion = createDropMotion(layout, destination);
  if (waypoints.length > 0) {
    motion = { waypoints, durationMs: waypoints.length * durationsMs.normal };
  }
  const moved = { index: destination, value: view.cells[destination] ?? 0, motion };
  return [...captured, ...flipped, moved];
}

function createDropMotion(layout: BoardLayout, destination: number): Motion {
  const { x, y } = layout.getCenter(destination);
  return {
    waypoints: [-0.5, y / 3, y, y - DROP_BOUNCE_HEIGHT].map(height => ({ x, y: height })),
    durationMs: 2 * durationsMs.normal,
  };
}
