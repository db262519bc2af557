import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { getErrorCode, type ApiErrorCode } from '../../api/errors';
import type { GameAction, GameSession, Message, Schemas } from '../../api/types';
import { queryKeys } from '../../cache/cache';
import { useCachedQuery, type CachedQuery } from '../../cache/useCachedQuery';
import type { Engine } from '../../session/engine';
import { useServices } from '../../state/ServicesContext';
import { useEngineMutation, type Mutation } from '../../state/useMutations';

type Invitation = Omit<Schemas['CreateGameRequest'], 'clientMessageId'>;

/** The refusals that mean that the cached game is behind the server's. */
const STALE_GAME_CODES: ApiErrorCode[] = [
  'game_action_invalid',
  'game_not_playing',
  'game_version_stale',
  'game_out_of_turn',
];

/** Returns the game as the current user sees it. `gameId` is the id of its card's message. */
export function useGame(gameId: string): CachedQuery<GameSession> {
  const { session } = useServices();
  return useCachedQuery(
    queryKeys.game(gameId),
    async () => session.getEngine().sync.fetchGame(gameId),
    (gameSession: GameSession) => gameSession
  );
}

/** Repeating an invitation after a failure reuses its `clientMessageId`, so it is posted once. */
export function useCreateGame(roomId: string): Mutation<Invitation, Message> {
  const [clientMessageIds] = useState(() => new Map<string, string>());
  return useEngineMutation(async ({ api, sync }, invitation) => {
    const key = [roomId, invitation.name, invitation.variant, invitation.opponentId].join('/');
    const clientMessageId = clientMessageIds.get(key) ?? createUuid();
    clientMessageIds.set(key, clientMessageId);
    const message = await api.games.create(roomId, { ...invitation, clientMessageId });
    clientMessageIds.delete(key);
    await sync.pullAfterWrite(roomId);
    return message;
  });
}

/** Caches the session that `write` returns, or fetches the game again when it proves stale. */
function useGameMutation<Input>(
  gameId: string,
  write: (api: Engine['api'], input: Input) => Promise<GameSession>,
  { awaitsCard }: { awaitsCard: boolean }
): Mutation<Input, GameSession> {
  const { cache } = useServices();
  return useEngineMutation(async ({ api, sync }, input) => {
    try {
      const gameSession = await write(api, input);
      cache.setGame(gameSession);
      if (awaitsCard) {
        await sync.pullAfterWrite(gameSession.game.roomId);
      }
      return gameSession;
    } catch (error) {
      if (STALE_GAME_CODES.includes(getErrorCode(error))) {
        await Promise.allSettled([sync.fetchGame(gameId)]);
      }
      throw error;
    }
  });
}

export function useGameAction(gameId: string): Mutation<GameAction, GameSession> {
  return useGameMutation(gameId, (api, action) => api.games.addAction(gameId, { action }), {
    awaitsCard: true,
  });
}

export function useGameMove(gameId: string): Mutation<Schemas['GameMoveRequest'], GameSession> {
  return useGameMutation(gameId, (api, request) => api.games.addMove(gameId, request), {
    awaitsCard: false,
  });
}

/** Resolves with the new game. */
export function useRematch(gameId: string): Mutation<void, GameSession> {
  return useGameMutation(
    gameId,
    api => api.games.createRematch(gameId, { clientMessageId: createUuid() }),
    { awaitsCard: true }
  );
}
