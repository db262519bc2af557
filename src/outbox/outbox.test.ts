import { advanceTime, createDeferred } from '../../dev/testing/async';
import { createApiError, createRoom } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import type { StubRequest } from '../../dev/testing/stubRouter';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { createStepEntry, createTickEntry } from '../work/workEntries';
import { entryQueued, entryRetried, queueLanguage, queueMessage } from './outboxSlice';

const SEND_ROUTE = 'POST /rooms/{roomId}/messages';

jest.useFakeTimers();

async function startApp() {
  const app = await startTestApp({ rooms: [createRoom({ id: 'r1' }), createRoom({ id: 'r2' })] });
  const handleSend = jest.fn(async (request: StubRequest): Promise<unknown> =>
    app.backend.defaultRoutes[SEND_ROUTE](request)
  );
  app.backend.setRoute(SEND_ROUTE, handleSend);
  await advanceTime();
  return {
    app,
    handleSend,
    queueTexts: (roomId: string, texts: string[]) =>
      texts.map(text => app.services.store.dispatch(queueMessage(roomId, text)).payload.id),
    getStoredTexts: (roomId: string) =>
      app.backend.data.getMessages(roomId).map(({ text }) => text),
  };
}

test('messages keep their order when the first attempt times out', async () => {
  const { handleSend, queueTexts, getStoredTexts } = await startApp();
  handleSend.mockReturnValueOnce(createDeferred().promise);

  queueTexts('r1', ['1', '2', '3']);
  await advanceTime(REQUEST_TIMEOUT_MS + 1000);

  expect(getStoredTexts('r1')).toEqual(['1', '2', '3']);
});

test('a stalled room does not hold back another room', async () => {
  const { handleSend, queueTexts, getStoredTexts } = await startApp();
  handleSend.mockReturnValueOnce(createDeferred().promise);

  queueTexts('r1', ['stalled']);
  queueTexts('r2', ['sent']);
  await advanceTime();

  expect([getStoredTexts('r1'), getStoredTexts('r2')]).toEqual([[], ['sent']]);
});

test('a queued message is sent after a restart once the network returns', async () => {
  const { app, queueTexts, getStoredTexts } = await startApp();
  app.nativeModules.network.setOnline(false);
  queueTexts('r1', ['1']);
  await advanceTime();
  await app.restart();

  app.nativeModules.network.setOnline(true);
  await advanceTime();

  expect(getStoredTexts('r1')).toEqual(['1']);
  expect(app.services.store.getState().outbox).toEqual([]);
});

test('a message whose response was lost is resent after a restart with the same id', async () => {
  const { app, handleSend, queueTexts } = await startApp();
  handleSend.mockImplementationOnce(request => {
    app.backend.defaultRoutes[SEND_ROUTE](request);
    return createDeferred().promise;
  });
  const [id] = queueTexts('r1', ['1']);
  await advanceTime();

  await app.restart();
  await advanceTime();

  expect(app.backend.getRequests(SEND_ROUTE).map(({ body }) => body.clientMessageId)).toEqual([
    id,
    id,
  ]);
  expect(app.services.cache.getCollection('r1', 'messages')?.messages).toHaveLength(1);
});

test('a message is not sent before it is stored', async () => {
  const { app, handleSend, queueTexts } = await startApp();
  jest.spyOn(app.nativeModules.storage, 'setItem').mockReturnValue(createDeferred().promise);

  queueTexts('r1', ['1']);
  await advanceTime();

  expect(handleSend).not.toHaveBeenCalled();
});

test('a message is sent even when it cannot be stored', async () => {
  const { app, queueTexts, getStoredTexts } = await startApp();
  jest.spyOn(app.nativeModules.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  queueTexts('r1', ['1']);
  await advanceTime();

  expect(getStoredTexts('r1')).toEqual(['1']);
});

test('a refused message keeps its code and does not block the queue', async () => {
  const { app, handleSend, queueTexts, getStoredTexts } = await startApp();
  handleSend.mockRejectedValueOnce(createApiError('too_long'));

  queueTexts('r1', ['1', '2']);
  await advanceTime(60_000);

  expect(getStoredTexts('r1')).toEqual(['2']);
  expect(app.services.store.getState().outbox).toMatchObject([
    { text: '1', errorCode: 'too_long' },
  ]);
});

test('a refused message is sent again on retry', async () => {
  const { app, handleSend, queueTexts, getStoredTexts } = await startApp();
  handleSend.mockRejectedValueOnce(createApiError('room_not_found'));
  const [id = ''] = queueTexts('r1', ['1']);
  await advanceTime();

  app.services.store.dispatch(entryRetried(id));
  await advanceTime();

  expect(getStoredTexts('r1')).toEqual(['1']);
});

test('the delay between attempts grows while the server fails', async () => {
  const { handleSend, queueTexts } = await startApp();
  handleSend.mockRejectedValue(createApiError('internal_error'));

  queueTexts('r1', ['1']);
  await advanceTime(15_000);

  expect([5, 6]).toContain(handleSend.mock.calls.length);
});

test('a reconnect ends the backoff', async () => {
  const { app, handleSend, queueTexts, getStoredTexts } = await startApp();
  handleSend.mockRejectedValueOnce(createApiError('network_unavailable'));
  queueTexts('r1', ['1']);
  await advanceTime();

  app.services.handleForeground();
  await advanceTime();

  expect(getStoredTexts('r1')).toEqual(['1']);
});

test('retryAfterSeconds is honoured, across a reconnect too', async () => {
  const { app, handleSend, queueTexts, getStoredTexts } = await startApp();
  handleSend.mockRejectedValueOnce(createApiError('rate_limited', { retryAfterSeconds: 40 }));
  queueTexts('r1', ['1']);
  await advanceTime();

  app.services.handleForeground();
  await advanceTime(39_999);
  expect(getStoredTexts('r1')).toEqual([]);

  await advanceTime(1);
  expect(getStoredTexts('r1')).toEqual(['1']);
});

test('only the last language that was chosen offline is sent', async () => {
  const { app } = await startApp();
  app.nativeModules.network.setOnline(false);
  app.services.store.dispatch(queueLanguage('en'));
  app.services.store.dispatch(queueLanguage('th'));

  app.nativeModules.network.setOnline(true);
  await advanceTime();

  expect(app.backend.getRequests('PATCH /me').map(({ body }) => body)).toEqual([
    { language: 'th' },
  ]);
});

test('a refused message of a room that the user left outlasts a restart', async () => {
  const { app, queueTexts } = await startApp();
  app.backend.emit(app.backend.data.setMembership('r1'));
  queueTexts('r1', ['too late']);
  await advanceTime(1000);

  await app.restart();

  expect(app.services.store.getState().outbox).toMatchObject([{ text: 'too late' }]);
});

const STEP_FIELDS = { roomId: 'r1', title: 'Pump', action: 'accept' } as const;
const TICK_FIELDS = { roomId: 'r1', title: 'Scaffold', runId: 'run-1', done: true };

test.each([
  {
    route: 'POST /handovers/{messageId}/steps',
    entries: ['m1', 'm2'].map(messageId => createStepEntry({ ...STEP_FIELDS, messageId })),
  },
  {
    route: 'PUT /checklist-items/{itemId}/tick',
    entries: ['item-1', 'item-2'].map(itemId => createTickEntry({ ...TICK_FIELDS, itemId })),
  },
] as const)('a stalled $route does not hold back another target', async ({ route, entries }) => {
  const { app } = await startApp();
  app.backend.setRoute(route, () => createDeferred().promise);

  entries.forEach(entry => app.services.store.dispatch(entryQueued(entry)));
  await advanceTime();

  expect(app.backend.getRequests(route)).toHaveLength(2);
});
