import type { Move } from '../view';

function hasPrefix(move: Move, path: number[]): boolean {
  return path.every((index, step) => move[step] === index);
}

export function isCompleteMove(legalMoves: Move[], path: number[]): boolean {
  return legalMoves.some(move => move.length === path.length && hasPrefix(move, path));
}

/** Returns the cells that continue `path`, or that replace its last cell if it is complete. */
export function listNextCells(legalMoves: Move[], path: number[]): number[] {
  const prefix = getOpenPrefix(legalMoves, path);
  const nextCells = legalMoves
    .filter(move => hasPrefix(move, prefix))
    .flatMap(move => move.slice(prefix.length, prefix.length + 1));
  return [...new Set(nextCells)].filter(index => index >= 0);
}

/**
 * Returns the path after a tap on the cell `index`. The tap continues the path, undoes its last
 * step or starts another one. Any other tap returns `path` itself.
 */
export function applyTap(legalMoves: Move[], path: number[], index: number): number[] {
  if (listNextCells(legalMoves, path).includes(index)) {
    return [...getOpenPrefix(legalMoves, path), index];
  }
  if (index === path.at(-1)) return path.slice(0, -1);
  // A tap that misses the next cell of a path must not submit a different one-cell move.
  const canRestart = legalMoves.some(move => move[0] === index && move.length > 1);
  return canRestart ? [index] : path;
}

function getOpenPrefix(legalMoves: Move[], path: number[]): number[] {
  return isCompleteMove(legalMoves, path) ? path.slice(0, -1) : path;
}
