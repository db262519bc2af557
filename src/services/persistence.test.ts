import { advanceTime } from '../../dev/testing/async';
import { createMessages, createProfile, createRoom } from '../../dev/testing/fixtures';
import { startTestApp } from '../../dev/testing/startTestApp';
import { queueMessage } from '../outbox/outboxSlice';
import { draftChanged } from '../state/draftsSlice';
import { writeChunked } from './chunkedStorage';

jest.useFakeTimers();

async function restartOffline(app: Awaited<ReturnType<typeof startTestApp>>) {
  await advanceTime(1000);
  app.nativeModules.network.setOnline(false);
  await app.restart();
}

test('a room that was never opened is readable after a start with no network', async () => {
  const messages = createMessages(3);
  const app = await startTestApp({
    rooms: [createRoom()],
    contacts: [createProfile()],
    messages: { r1: messages },
  });

  await restartOffline(app);

  const { cache } = app.services;
  expect(cache.getOverview()).toMatchObject({
    rooms: { r1: { name: 'Tower B' } },
    contactIds: ['u2'],
  });
  expect(cache.getCollection('r1', 'messages')?.messages).toEqual(messages);
  expect(cache.getProfiles().u2?.displayName).toBe('Lek');
});

test('3 queued messages survive beside 5,000 cached ones', async () => {
  const app = await startTestApp({ rooms: [createRoom()] });
  await advanceTime();
  const messages = createMessages(5000, { text: 'ก'.repeat(500) });
  app.services.cache.setCollection('r1', 'messages', { messages, hasMore: false, seq: 5000 });
  app.nativeModules.network.setOnline(false);
  ['1', '2', '3'].forEach(text => app.services.store.dispatch(queueMessage('r1', text)));

  await restartOffline(app);

  expect(app.services.store.getState().outbox).toMatchObject([
    { text: '1' },
    { text: '2' },
    { text: '3' },
  ]);
});

test('only the newest messages of a room are stored', async () => {
  const app = await startTestApp({ rooms: [createRoom()], messages: { r1: createMessages(80) } });
  await advanceTime();
  await app.services.session.getEngine().sync.getRoomSync('r1').loadOlderMessages();

  await restartOffline(app);

  expect(app.services.cache.getCollection('r1', 'messages')).toEqual({
    messages: createMessages(80).slice(30),
    hasMore: true,
    seq: 80,
  });
});

test('an outbox of more than 2 MB survives a restart', async () => {
  const app = await startTestApp({ isOnline: false });
  for (let count = 0; count < 100; count += 1) {
    app.services.store.dispatch(queueMessage('r1', 'ก'.repeat(10_000)));
  }

  await restartOffline(app);

  expect(app.services.store.getState().outbox).toHaveLength(100);
});

test('a draft is stored as the app enters the background', async () => {
  const app = await startTestApp();
  app.services.store.dispatch(draftChanged({ roomId: 'r1', text: 'ปูนมาแล้ว' }));

  await app.services.handleBackground();
  await app.restart();

  expect(app.services.store.getState().drafts).toEqual({ r1: { text: 'ปูนมาแล้ว', mentions: [] } });
});

test('a failed write is reported until a later one succeeds', async () => {
  const { services, nativeModules } = await startTestApp({ isOnline: false });
  await advanceTime(1000);
  jest.spyOn(nativeModules.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  services.store.dispatch(queueMessage('r1', 'one'));
  await advanceTime();
  expect(services.store.getState().device.failedStorageKeys).toEqual(['outbox']);

  await services.handleBackground();
  expect(services.store.getState().device.failedStorageKeys).toEqual([]);
});

test('a cache of another format version is not restored', async () => {
  const app = await startTestApp({ isOnline: false });
  const value = { overview: { seq: 1, rooms: {}, contactIds: [] }, profiles: [], collections: [] };
  await writeChunked(
    app.nativeModules.storage,
    'cache',
    JSON.stringify({ formatVersion: 0, value })
  );

  await app.restart();

  expect(app.services.cache.getOverview()).toBeUndefined();
});
