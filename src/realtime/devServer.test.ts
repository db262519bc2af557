/** @jest-environment node */
import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';

import { startDevServer, type DevServer } from '../../dev/testing/devServer';
import { expectCacheToMatchServer } from '../../dev/testing/invariant/compareCache';
import { GAME_AND_CALL_OPERATIONS } from '../../dev/testing/invariant/gameAndCallOperations';
import { MESSAGE_OPERATIONS } from '../../dev/testing/invariant/messageOperations';
import { DEVICE_OPERATIONS, USER_OPERATIONS } from '../../dev/testing/invariant/operations';
import { WORK_OPERATIONS } from '../../dev/testing/invariant/workOperations';
import { startSimulatedDevice, type SimulatedDevice } from '../../dev/testing/simulatedDevice';
import { waitUntil } from '../../dev/testing/waitUntil';
import { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import { createMessagePreview } from '../cache/messagePreview';
import { queueMessage } from '../outbox/outboxSlice';
import { markRoomRead } from '../rooms/readMarkers';
import { draftChanged } from '../state/draftsSlice';

const BUILD_TIMEOUT_MS = 600_000;
const PROPERTY_TIMEOUT_MS = 180_000;
/** The seeded account of each device. The first user has two devices. */
const ACCOUNT_INDEXES = [0, 0, 1, 2];
const DELETED_ACCOUNT_INDEX = 3;
/** More than one page, so that devices hold partial histories. */
const INITIAL_MESSAGE_COUNT = 55;

const LIVE_OPERATIONS = {
  ...USER_OPERATIONS,
  ...MESSAGE_OPERATIONS,
  ...WORK_OPERATIONS,
  ...GAME_AND_CALL_OPERATIONS,
};
const OPERATIONS = { ...LIVE_OPERATIONS, ...DEVICE_OPERATIONS };

function createStepArbitrary(operations: typeof OPERATIONS) {
  const choices = Object.entries(operations).map(([name, { weight }]) => ({
    weight,
    arbitrary: fc.constant(name),
  }));
  return fc.record({
    operation: fc.oneof(...choices),
    deviceIndex: fc.nat(ACCOUNT_INDEXES.length - 1),
    otherDeviceIndex: fc.nat(ACCOUNT_INDEXES.length - 1),
    roomIndex: fc.nat(5),
    messageOffset: fc.nat(2),
    flag: fc.boolean(),
    pauseMs: fc.nat(15),
  });
}

type GeneratedStep =
  ReturnType<typeof createStepArbitrary> extends fc.Arbitrary<infer Value> ? Value : never;

let server: DevServer;
let sessions: Schemas['Session'][];
let devices: SimulatedDevice[] = [];

beforeAll(async () => {
  server = await startDevServer();
  sessions = await Promise.all(ACCOUNT_INDEXES.map(server.signIn));
}, BUILD_TIMEOUT_MS);

afterEach(stopDevices);
afterAll(() => server.stop());

function stopDevices() {
  devices.splice(0).forEach(device => device.services.stop());
}

/** The accounts are shared by every test, and a block would keep a user out of the next group. */
async function removeBlocks({ directApi: { safety } }: SimulatedDevice) {
  const { blocked } = await safety.listBlocks();
  await Promise.all(blocked.map(({ id }) => safety.unblock(id)));
}

async function startDevices() {
  stopDevices();
  devices = await Promise.all(
    sessions.map(session => startSimulatedDevice(server.serverUrl, session))
  );
  await Promise.all(devices.map(removeBlocks));
}

function getItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

async function createGroup(messageCount: number) {
  const { directApi } = getItem(devices, 0);
  const memberIds = devices.slice(2).map(device => device.userId);
  const { id } = await directApi.rooms.create({ type: 'group', name: 'ตึก B', memberIds });
  for (let index = 0; index < messageCount; index += 1) {
    await directApi.messages.send(id, { clientMessageId: `${id}-${index}`, text: `${index}` });
  }
  return id;
}

function rethrowUnlessApiError(error: unknown) {
  if (!(error instanceof ApiError) || error.code === 'internal_error') {
    throw error;
  }
}

async function runSteps(steps: GeneratedStep[], roomIds: string[]) {
  const results: Promise<unknown>[] = [];
  for (const [index, step] of steps.entries()) {
    const operation = OPERATIONS[step.operation];
    const otherDevice = getItem(devices, step.otherDeviceIndex);
    const result = operation?.run({
      device: getItem(devices, step.deviceIndex),
      otherDevice,
      otherUserId: otherDevice.userId,
      roomId: getItem(roomIds, step.roomIndex),
      flag: step.flag,
      messageOffset: step.messageOffset,
      text: `ขั้นที่ ${index}`,
      roomIds,
    });
    const completion = Promise.resolve(result).catch(rethrowUnlessApiError);
    results.push(completion);
    await (operation?.isExclusive ? completion : delay(step.pauseMs));
  }
  await Promise.all(results);
}

function clearFaults(device: SimulatedDevice) {
  Object.assign(device.faults, { responseDelayMs: 0, responseDropCount: 0, eventDropCount: 0 });
  if (device.needsReconnect) {
    device.network.setOnline(true);
  }
}

function expectNothingToSend({ services }: SimulatedDevice) {
  expect(services.store.getState().outbox.filter(entry => !entry.errorCode)).toEqual([]);
}

// A reconnect replaces the room list, which would hide a wrong live update. So one case has none.
test.each([
  { name: 'live events alone', operations: LIVE_OPERATIONS, numRuns: 3 },
  { name: 'faults and restarts', operations: OPERATIONS, numRuns: 5 },
])(
  'with $name, the cache of every device equals a fresh fetch',
  async ({ operations, numRuns }) => {
    const property = fc.asyncProperty(
      fc.array(createStepArbitrary(operations), { minLength: 130, maxLength: 170 }),
      async steps => {
        await startDevices();
        await runSteps(steps, [await createGroup(INITIAL_MESSAGE_COUNT)]);

        devices.forEach(clearFaults);

        await waitUntil(() => devices.forEach(expectNothingToSend));
        await waitUntil(() => Promise.all(devices.map(expectCacheToMatchServer)));
      }
    );
    // The steps race in real time, so shrinking would not reproduce a failure.
    await fc.assert(property, {
      seed: 2570,
      numRuns,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  PROPERTY_TIMEOUT_MS
);

test('a send whose response is lost is stored once after both sides restart', async () => {
  await startDevices();
  const device = getItem(devices, 0);
  const roomId = await createGroup(0);
  const listTexts = async () =>
    (await device.directApi.messages.list(roomId)).messages.filter(({ kind }) => kind === 'text');
  device.faults.responseDropCount = Infinity;
  device.services.store.dispatch(queueMessage(roomId, 'ปูนมาแล้ว'));
  await waitUntil(async () => expect(await listTexts()).toHaveLength(1));
  const expectedMessages = await listTexts();

  await server.restart();
  clearFaults(device);
  await device.restart();

  await waitUntil(() => expect(device.services.store.getState().outbox).toEqual([]));
  expect(await listTexts()).toEqual(expectedMessages);
});

test('a deleted message does not count as unread, and reading clears every device', async () => {
  await startDevices();
  const roomId = await createGroup(0);
  const readers = devices.slice(0, 2);
  const { messages } = getItem(devices, 2).directApi;
  const getUnreadCounts = () =>
    readers.map(({ services }) => services.cache.getRoom(roomId)?.unreadCount);
  await messages.send(roomId, { clientMessageId: `${roomId}-1`, text: '1' });
  await messages.send(roomId, { clientMessageId: `${roomId}-2`, text: '2' });
  const last = await messages.send(roomId, { clientMessageId: `${roomId}-3`, text: '3' });

  await messages.delete(last.id);
  await waitUntil(() => Promise.all(readers.map(expectCacheToMatchServer)));
  expect(getUnreadCounts()).toEqual([2, 2]);

  const { store, cache } = getItem(readers, 0).services;
  markRoomRead(store, cache, roomId);
  await waitUntil(() => expect(getUnreadCounts()).toEqual([0, 0]));
});

/** Returns everything that the device holds in memory, in storage and in the notification shade. */
async function dumpDevice({
  services,
  nativeModules: { storage, notifications },
}: SimulatedDevice) {
  await services.handleBackground();
  const storedValues = await Promise.all(
    (await storage.getAllKeys()).map(key => storage.getItem(key))
  );
  const cachedValues = services.queryClient.getQueriesData({});
  return JSON.stringify([
    storedValues,
    cachedValues,
    services.store.getState(),
    notifications.displayed,
  ]);
}

test.each([
  { name: 'connected', isOnline: true },
  { name: 'offline', isOnline: false },
])('text deleted for everyone leaves a device that was $name', async ({ isOnline }) => {
  await startDevices();
  const roomId = await createGroup(0);
  const { directApi } = getItem(devices, 0);
  const reader = getItem(devices, 2);
  await waitUntil(() =>
    expect(reader.services.cache.getCollection(roomId, 'messages')).toBeDefined()
  );
  const message = await directApi.messages.send(roomId, {
    clientMessageId: `${roomId}-1`,
    text: 'gate 4821',
  });
  await directApi.messages.send(roomId, {
    clientMessageId: `${roomId}-2`,
    text: 'ok',
    replyToId: message.id,
  });
  await directApi.rooms.pinMessage(roomId, { messageId: message.id });
  await directApi.messages.markImportant(message.id);
  reader.services.store.dispatch(draftChanged({ roomId, replyTo: createMessagePreview(message) }));
  await waitUntil(() => expectCacheToMatchServer(reader));
  await waitUntil(() =>
    expect(JSON.stringify(reader.nativeModules.notifications.displayed)).toContain('gate 4821')
  );
  await reader.services.handleBackground();
  reader.network.setOnline(isOnline);

  await directApi.messages.delete(message.id);
  if (!isOnline) {
    reader.network.setOnline(true);
  }

  await waitUntil(async () => expect(await dumpDevice(reader)).not.toContain('gate 4821'));
});

test.each([
  { name: 'connected', isOnline: true },
  { name: 'offline', isOnline: false },
])('a device revoked while $name signs out and wipes its data', async ({ isOnline }) => {
  const device = await startSimulatedDevice(server.serverUrl, await server.signIn(0));
  devices.push(device);
  await waitUntil(() => expectCacheToMatchServer(device));
  const { devices: listedDevices } = await device.directApi.devices.list();
  device.network.setOnline(isOnline);

  await device.directApi.devices.revoke(listedDevices.find(({ current }) => current)?.id ?? '');
  if (!isOnline) {
    device.network.setOnline(true);
  }

  await waitUntil(() => expect(device.services.store.getState().session.wasRevoked).toBe(true));
  expect(await dumpDevice(device)).not.toContain(device.userId);
});

test("a deleted account's name leaves the devices of others", async () => {
  await startDevices();
  const reader = getItem(devices, 0);
  const peer = await startSimulatedDevice(
    server.serverUrl,
    await server.signIn(DELETED_ACCOUNT_INDEX)
  );
  devices.push(peer);
  await reader.directApi.rooms.create({ type: 'direct', memberIds: [peer.userId] });
  await waitUntil(() => expectCacheToMatchServer(reader));

  await peer.services.session.deleteAccount({ confirmation: 'DELETE' });

  await waitUntil(() => expectCacheToMatchServer(reader));
  expect(reader.services.cache.getProfiles()[peer.userId]).toMatchObject({
    deleted: true,
    displayName: '',
  });
});
