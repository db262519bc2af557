import { advanceTime, createDeferred } from '../../dev/testing/async';
import {
  createApiError,
  createMember,
  createMessages,
  createProfile,
  createRoom,
} from '../../dev/testing/fixtures';
import { startTestApp, type TestAppOptions } from '../../dev/testing/startTestApp';
import type { StubBackend } from '../../dev/testing/stubBackend';

jest.useFakeTimers();

async function startApp(options: TestAppOptions = {}) {
  const app = await startTestApp({
    rooms: [createRoom()],
    messages: { r1: createMessages(10) },
    ...options,
  });
  await advanceTime();
  const { cache, session } = app.services;
  const getMessages = () => cache.getCollection('r1', 'messages')?.messages ?? [];
  return {
    ...app,
    cache,
    sync: session.getEngine().sync,
    getMessages,
    getSeqs: () => getMessages().map(({ seq }) => seq),
  };
}

function createRange(count: number) {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** Makes a route compute its response at once, and returns the function that delivers it. */
function delayResponse(backend: StubBackend, routeKey: keyof StubBackend['defaultRoutes']) {
  const delivery = createDeferred();
  backend.setRoute(routeKey, request => {
    const body = backend.defaultRoutes[routeKey](request);
    return delivery.promise.then(() => body);
  });
  return delivery.resolve;
}

test.each([2, 500])(
  'a gap of %d changes is filled, and each message appears once',
  async missedCount => {
    const { backend, cache, getSeqs } = await startApp();
    createRange(missedCount).forEach(() => backend.data.addMessage('r1'));

    backend.emit(backend.data.addMessage('r1'));
    await advanceTime();

    expect(getSeqs()).toEqual(createRange(11 + missedCount));
    expect(cache.getRoom('r1')?.unreadCount).toBe(missedCount + 1);
  }
);

test('a repeated event is counted once', async () => {
  const { backend, cache } = await startApp();
  const change = backend.data.addMessage('r1');

  backend.emit(change);
  backend.emit(change);

  expect(cache.getRoom('r1')?.unreadCount).toBe(1);
});

test.each([{ senderId: 'me' }, { kind: 'system' as const }])(
  'a message with %p is not unread',
  async fields => {
    const { backend, cache } = await startApp();

    backend.emit(backend.data.addMessage('r1', fields));

    expect(cache.getRoom('r1')).toMatchObject({ unreadCount: 0, lastMessage: { seq: 11 } });
  }
);

test('an event in order costs no request', async () => {
  const { backend } = await startApp();
  const requestCount = backend.getRequestCount();

  backend.emit(backend.data.addMessage('r1'));
  await advanceTime();

  expect(backend.getRequestCount()).toBe(requestCount);
});

test('a reconnect with 50 rooms, 3 of them changed, costs at most 6 requests', async () => {
  const rooms = createRange(50).map(index => createRoom({ id: `r${index}` }));
  const { backend, cache, nativeModules } = await startApp({ rooms, messages: {} });
  nativeModules.network.setOnline(false);
  const changedRoomIds = ['r1', 'r25', 'r50'];
  changedRoomIds.forEach(roomId =>
    backend.data.addMessage(roomId, { createdAt: '2030-01-01T00:00:00Z' })
  );
  backend.data.addUserChange({ type: 'profile:update', entityId: 'u2', profile: createProfile() });
  const requestCount = backend.getRequestCount();

  nativeModules.network.setOnline(true);
  await advanceTime();

  expect(backend.getRequestCount() - requestCount).toBeLessThanOrEqual(6);
  expect(changedRoomIds.map(id => cache.getCollection(id, 'messages')?.messages.length)).toEqual([
    1, 1, 1,
  ]);
});

test('a room list that predates a message does not undo it', async () => {
  const { backend, cache, sync } = await startApp();
  const deliver = delayResponse(backend, 'GET /rooms');
  sync.resync();
  await advanceTime();
  backend.emit(backend.data.addMessage('r1'));

  deliver();
  await advanceTime();

  expect(cache.getRoom('r1')).toMatchObject({ seq: 11, unreadCount: 1 });
});

test('a room list that predates a removal does not restore the room', async () => {
  const { backend, cache, sync } = await startApp();
  const deliver = delayResponse(backend, 'GET /rooms');
  sync.resync();
  await advanceTime();
  backend.emit(backend.data.setMembership('r1'));

  deliver();
  await advanceTime();

  expect(cache.getRoom('r1')).toBeUndefined();
});

test('an event that the room list already reflects is not counted again', async () => {
  const { backend, cache, sync } = await startApp();
  const change = backend.data.addMessage('r1');
  sync.resync();
  await advanceTime();

  backend.emit(change);

  expect(cache.getRoom('r1')?.unreadCount).toBe(1);
});

test('a member list that predates a change receives it', async () => {
  const { backend, cache, sync } = await startApp({ members: { r1: [createMember()] } });
  cache.removeCollections('r1', 'members');
  const deliver = delayResponse(backend, 'GET /rooms/{roomId}/members');
  const loaded = sync.loadCollection('r1', 'members');
  await advanceTime();
  backend.emit(backend.data.addRoomChange('r1', { type: 'member:update', entityId: 'u2' }));

  deliver();
  await loaded;

  expect(cache.getCollection('r1', 'members')?.members).toEqual([]);
});

test('a room leaves the cache with its messages when the user is removed', async () => {
  const { backend, cache } = await startApp();

  backend.emit(backend.data.setMembership('r1'));

  expect([cache.getRoom('r1'), cache.getCollection('r1', 'messages')]).toEqual([
    undefined,
    undefined,
  ]);
});

test('a failed catch-up is retried', async () => {
  const { backend, getSeqs } = await startApp();
  const routeKey = 'GET /rooms/{roomId}/changes';
  backend.setRoute(
    routeKey,
    jest.fn(backend.defaultRoutes[routeKey]).mockImplementationOnce(() => {
      throw createApiError('internal_error');
    })
  );
  backend.data.addMessage('r1');

  backend.emit(backend.data.addMessage('r1'));
  await advanceTime(1000);

  expect(getSeqs()).toEqual(createRange(12));
});

test('an older copy of a profile does not replace a newer one', async () => {
  const { backend, cache } = await startApp({
    contacts: [createProfile({ displayName: 'New', version: 2 })],
  });

  backend.emit({
    ...backend.data.addMessage('r1'),
    users: [createProfile({ displayName: 'Old' })],
  });

  expect(cache.getProfiles().u2?.displayName).toBe('New');
});

test('messages keep their identity through a new message and an older page', async () => {
  const { backend, sync, getMessages } = await startApp({ messages: { r1: createMessages(60) } });
  const previousMessages = getMessages();

  backend.emit(backend.data.addMessage('r1'));
  await sync.getRoomSync('r1').loadOlderMessages();

  expect(getMessages()).toHaveLength(61);
  expect(previousMessages.filter(message => getMessages().includes(message))).toHaveLength(50);
});

test('profiles are fetched again when the user was removed and added back', async () => {
  const { backend, cache, sync } = await startApp({
    members: { r1: [createMember({ userId: 'me' })] },
  });
  await sync.loadCollection('r1', 'members');
  backend.data.users.push(createProfile({ displayName: 'Renamed', version: 2 }));
  const member = createMember({ userId: 'me', joinedAt: '2030-01-01T00:00:00Z' });
  backend.data.members.r1 = [member];

  backend.emit(backend.data.addRoomChange('r1', { type: 'member:update', entityId: 'me', member }));
  await advanceTime();

  expect(cache.getProfiles().u2?.displayName).toBe('Renamed');
});

test.each([
  { forwarded: false, expected: true },
  { forwarded: true, expected: false },
])(
  'a mention with forwarded=$forwarded sets hasUnreadMention to $expected',
  async ({ forwarded, expected }) => {
    const { backend, cache } = await startApp();
    const mentions = [{ userId: 'me', start: 0, length: 3 }];

    backend.emit(backend.data.addMessage('r1', { senderId: 'u2', forwarded, mentions }));

    expect(cache.getRoom('r1')?.hasUnreadMention).toBe(expected);
  }
);
