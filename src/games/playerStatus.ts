import { isCompleteMove } from './boards/tapPath';
import { ACTION_CODES, type GameName, type GameView } from './view';

/** Both battleship players place at once. Nine men's morris has a placement phase too, in turns. */
export function isFleetPlacement(game: GameName, view: GameView): boolean {
  return game === 'battleship' && view.phase === 'placement';
}

/** Returns the translation key of what `player` is doing, or `undefined` while they wait. */
export function getPlayerStatusKey(game: GameName, view: GameView, player: number) {
  const isActive = view.activePlayers.includes(player);
  if (view.outcome) return view.outcome.winner === player ? 'games.player.winner' : undefined;
  if (isFleetPlacement(game, view)) return isActive ? 'games.player.placing' : 'games.player.ready';
  if (!isActive) return undefined;
  if (player !== view.viewer) return 'games.player.theirTurn';
  if (isCompleteMove(view.legalMoves, [ACTION_CODES.pass])) return 'games.player.mustPass';
  return view.checkedCells?.length ? 'games.player.inCheck' : 'games.status.ownTurn';
}
