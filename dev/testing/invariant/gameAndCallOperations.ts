import { v4 as createUuid } from 'uuid';

import type { Api } from '../../../src/api/api';
import type { GameSession } from '../../../src/api/types';
import { defineWrite, getEngine, type Operation, type Step } from './operations';

/** Defines a write to one of the device's games in `status`. It does nothing without one. */
function defineGameWrite(
  weight: number,
  status: GameSession['game']['status'],
  write: (api: Api, session: GameSession, step: Step) => Promise<GameSession>
): Operation {
  return defineWrite(weight, async (api, step) => {
    const { cache } = step.device.services;
    const session = cache
      .listGames()
      .filter(({ game }) => game.status === status)
      .at(-1);
    return session && cache.setGame(await write(api, session, step));
  });
}

export const GAME_AND_CALL_OPERATIONS: Record<string, Operation> = {
  createGame: defineWrite(
    5,
    async (api, { roomId, otherDevice, otherUserId: opponentId, flag, messageOffset }) => {
      const name = flag ? 'battleship' : 'tic_tac_toe';
      const { id } = await api.games.create(roomId, {
        clientMessageId: createUuid(),
        name,
        opponentId,
      });
      return messageOffset > 0 && otherDevice.directApi.games.addAction(id, { action: 'accept' });
    }
  ),
  answerInvitation: defineGameWrite(2, 'invited', (api, { game }, { device, flag }) => {
    const answer = flag ? 'accept' : 'decline';
    return api.games.addAction(game.id, {
      action: game.inviterId === device.userId ? 'cancel' : answer,
    });
  }),
  makeMove: defineGameWrite(6, 'playing', (api, { game, version, view }) =>
    api.games.addMove(game.id, { version, move: view?.legalMoves.at(-1) ?? [0] })
  ),
  resignGame: defineGameWrite(2, 'playing', (api, { game }) =>
    api.games.addAction(game.id, { action: 'resign' })
  ),
  createRematch: defineGameWrite(3, 'finished', (api, { game }) =>
    api.games.createRematch(game.id, { clientMessageId: createUuid() })
  ),

  /** Also answers or joins the room's call. A call logs its card and each participant's status. */
  startCall: { weight: 4, run: step => getEngine(step).calls.startCall(step.roomId) },
  endCall: { weight: 4, run: step => getEngine(step).calls.endCall() },
};
