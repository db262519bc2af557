/** @jest-environment node */
import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';

import { startDevServer, type DevServer } from '../../dev/testing/devServer';
import { expectCacheToMatchServer } from '../../dev/testing/invariant/compareCache';
import { DEVICE_OPERATIONS, USER_OPERATIONS } from '../../dev/testing/invariant/operations';
import { startSimulatedDevice, type SimulatedDevice } from '../../dev/testing/simulatedDevice';
import { waitUntil } from '../../dev/testing/waitUntil';
import { ApiError } from '../api/errors';
import type { Schemas } from '../api/types';
import { queueMessage } from '../outbox/outboxSlice';

const BUILD_TIMEOUT_MS = 600_000;
const PROPERTY_TIMEOUT_MS = 180_000;
/** The seeded account of each device. The first user has two devices. */
const ACCOUNT_INDEXES = [0, 0, 1, 2];
/** More than one page, so that devices hold partial histories. */
const INITIAL_MESSAGE_COUNT = 55;

const OPERATIONS = { ...USER_OPERATIONS, ...DEVICE_OPERATIONS };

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

async function startDevices() {
  stopDevices();
  devices = await Promise.all(
    sessions.map(session => startSimulatedDevice(server.serverUrl, session))
  );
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
    const result = operation?.run({
      device: getItem(devices, step.deviceIndex),
      otherUserId: getItem(devices, step.otherDeviceIndex).userId,
      roomId: getItem(roomIds, step.roomIndex),
      flag: step.flag,
      text: `ขั้นที่ ${index}`,
      roomIds,
    });
    results.push(Promise.resolve(result).catch(rethrowUnlessApiError));
    await (operation?.isExclusive ? result : delay(step.pauseMs));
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
  { name: 'live events alone', operations: USER_OPERATIONS, numRuns: 3 },
  { name: 'faults and restarts', operations: OPERATIONS, numRuns: 5 },
])(
  'with $name, the cache of every device equals a fresh fetch',
  async ({ operations, numRuns }) => {
    const property = fc.asyncProperty(
      fc.array(createStepArbitrary(operations), { minLength: 80, maxLength: 120 }),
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

test('a device whose session the server revokes signs out', async () => {
  const device = await startSimulatedDevice(server.serverUrl, await server.signIn(0));
  devices.push(device);
  await waitUntil(() =>
    expect(device.services.store.getState().device.isSocketConnected).toBe(true)
  );

  await device.directApi.auth.signOut();

  await waitUntil(() => expect(device.services.store.getState().session.wasRevoked).toBe(true));
});
