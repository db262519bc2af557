import type { TFunction } from 'i18next';

import type { GameName, Outcome } from '../view';
import { getSideColorName } from './sides';

function getVariantKey(variant: string | undefined) {
  return variant === 'thai' ? 'thai' : 'english';
}

/** Returns the name of the variant if `variant` is set, and otherwise the name of the game. */
export function getGameTitle(game: GameName, variant: string | undefined, t: TFunction): string {
  return variant ? t(`boards.variants.${getVariantKey(variant)}`) : t(`boards.games.${game}`);
}

/** Returns the rules, one paragraph per line. */
export function getRulesText(game: GameName, variant: string | undefined, t: TFunction): string {
  return game === 'checkers'
    ? t(`boards.rules.checkers.${getVariantKey(variant)}`)
    : t(`boards.rules.${game}`);
}

export function getSideName(game: GameName, player: number, t: TFunction): string {
  if (game === 'tic_tac_toe') return t(player === 0 ? 'boards.sides.x' : 'boards.sides.o');
  return t(`boards.sides.${getSideColorName(game, player)}`);
}

export function getOutcomeReasonText({ reason }: Outcome, t: TFunction): string {
  return t(`boards.reasons.${reason}`);
}
