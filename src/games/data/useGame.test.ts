import { act } from '@testing-library/react-native';

import { createApiError, createMessage, createRoom } from '../../../dev/testing/fixtures';
import { createGame, createGameSession } from '../../../dev/testing/gameFixtures';
import { flushUpdates, renderHookWithApp } from '../../../dev/testing/renderWithApp';
import type { Routes } from '../../../dev/testing/stubRouter';
import { useCreateGame, useGame, useGameMove, useRematch } from './useGame';

jest.useFakeTimers();

async function renderGame(routes: Routes = {}) {
  const app = await renderHookWithApp(
    () => ({
      game: useGame('g1'),
      move: useGameMove('g1'),
      create: useCreateGame('r1'),
      rematch: useRematch('g1'),
    }),
    {
      rooms: [createRoom({ id: 'r1' })],
      routes: { 'GET /games/{messageId}': () => createGameSession({ version: 2 }), ...routes },
    }
  );
  await flushUpdates();
  return app;
}

test.each([
  { name: 'a newer game:move replaces the game', version: 3, expectedVersion: 3 },
  { name: 'an older game:move is ignored', version: 1, expectedVersion: 2 },
])('$name', async ({ version, expectedVersion }) => {
  const { result, backend } = await renderGame();

  act(() => backend.emitGame(createGameSession({ version })));
  await flushUpdates();

  expect(result.current.game.data?.version).toBe(expectedVersion);
});

test('a move that was made while offline arrives after the reconnect', async () => {
  const { result, backend, setOnline } = await renderGame();
  await setOnline(false);
  backend.emitGame(createGameSession({ version: 3 }));

  await setOnline(true);
  await flushUpdates();

  expect(result.current.game.data?.version).toBe(3);
});

test('a stale move fetches the current game', async () => {
  const { result, backend } = await renderGame({
    'POST /games/{messageId}/moves': () => Promise.reject(createApiError('game_version_stale')),
  });
  backend.setRoute('GET /games/{messageId}', () => createGameSession({ version: 5 }));

  act(() => result.current.move.mutate({ version: 2, move: [4] }));
  await flushUpdates();

  expect(result.current.move.error?.code).toBe('game_version_stale');
  expect(result.current.game.data?.version).toBe(5);
});

test('a deleted game becomes unavailable', async () => {
  const { result, backend } = await renderGame();
  backend.setRoute('GET /games/{messageId}', () =>
    Promise.reject(createApiError('message_unavailable'))
  );

  act(() => backend.emit(backend.data.addUserChange({ type: 'game:move', entityId: 'g1' })));
  await flushUpdates();
  await flushUpdates();

  expect(result.current.game).toMatchObject({
    data: undefined,
    error: { code: 'message_unavailable' },
  });
});

test('only a repeat of a failed invitation reuses its clientMessageId', async () => {
  const createRoute = jest
    .fn()
    .mockRejectedValueOnce(new TypeError('lost'))
    .mockReturnValue(createMessage());
  const { result, backend } = await renderGame({ 'POST /rooms/{roomId}/games': createRoute });

  for (let count = 0; count < 3; count += 1) {
    act(() => result.current.create.mutate({ name: 'gomoku', opponentId: 'u2' }));
    await flushUpdates();
  }

  const [failedId, repeatedId, nextId] = backend
    .getRequests('POST /rooms/{roomId}/games')
    .map(({ body }) => body.clientMessageId);
  expect(repeatedId).toBe(failedId);
  expect(nextId).not.toBe(failedId);
});

test('a rematch is cached as a game of its own', async () => {
  const rematch = createGameSession({ game: createGame({ id: 'g2' }) });
  const { result, services } = await renderGame({
    'POST /games/{messageId}/rematch': () => rematch,
  });

  act(() => result.current.rematch.mutate());
  await flushUpdates();

  expect(services.cache.getGame('g2')).toEqual(rematch);
});
