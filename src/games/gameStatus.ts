import type { TFunction } from 'i18next';

import type { Game } from '../api/types';
import type { ColorName } from '../theme';
import type { UserNames } from '../users/useUserNames';
import { getGameTitle } from './boards/gameTexts';

const STATUS_COLORS = {
  invited: 'accent',
  waiting: 'textMuted',
  ownTurn: 'accent',
  otherTurn: 'textMuted',
  placement: 'textMuted',
  won: 'success',
  otherWon: 'text',
  draw: 'text',
  declined: 'textMuted',
  cancelled: 'textMuted',
} as const satisfies Record<string, ColorName>;

interface ViewerStatus {
  kind: keyof typeof STATUS_COLORS;
  /** The user whom the status text names. */
  userId?: string;
}

/** Returns the state of `game` as `viewerId` sees it, who need not be one of its players. */
export function getViewerStatus(game: Game, viewerId: string): ViewerStatus {
  switch (game.status) {
    case 'invited':
      return game.opponentId === viewerId
        ? { kind: 'invited', userId: game.inviterId }
        : { kind: 'waiting', userId: game.opponentId };
    case 'playing':
      if (game.turnUserIds.includes(viewerId)) return { kind: 'ownTurn' };
      if (game.turnUserIds.length > 1) return { kind: 'placement' };
      return { kind: 'otherTurn', userId: game.turnUserIds[0] };
    case 'finished':
      if (!game.winnerId) return { kind: 'draw' };
      if (game.winnerId === viewerId) return { kind: 'won' };
      return { kind: 'otherWon', userId: game.winnerId };
    default:
      return { kind: game.status };
  }
}

export function describeGameStatus(game: Game, userNames: UserNames, t: TFunction) {
  const { kind, userId } = getViewerStatus(game, userNames.currentUserId);
  const name = userId ? userNames.getName(userId) : '';
  return { kind, text: t(`games.status.${kind}`, { name }), color: STATUS_COLORS[kind] };
}

/** Returns the chat list line of a game card, such as "Othello: your turn". */
export function getGamePreviewText(game: Game, userNames: UserNames, t: TFunction): string {
  const { kind, userId } = getViewerStatus(game, userNames.currentUserId);
  const name = userId ? userNames.getName(userId) : '';
  return t(`games.preview.${kind}`, { game: getGameTitle(game.name, game.variant, t), name });
}

export function getOtherPlayerId({ inviterId, opponentId }: Game, playerId: string): string {
  return playerId === inviterId ? opponentId : inviterId;
}
