/** @jest-environment node */
import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';

import { startDevServer, type DevServer } from '../../dev/testing/devServer';
import { expectCacheToMatchServer, fetchHistory } from '../../dev/testing/invariant/compareCache';
import { startSimulatedDevice, type SimulatedDevice } from '../../dev/testing/simulatedDevice';
import { startTcpProxy, type TcpProxy } from '../../dev/testing/tcpProxy';
import { waitUntil } from '../../dev/testing/waitUntil';
import { queueMessage } from '../outbox/outboxSlice';

const KILL_COUNT = Number(process.env.NANGAN_KILL_COUNT ?? 5);
const SEED = 2570;
const BUILD_TIMEOUT_MS = 600_000;
const TEST_TIMEOUT_MS = 60_000 + KILL_COUNT * 10_000;
/** The seeded account of each device. The first user has two devices. */
const ACCOUNT_INDEXES = [0, 0, 1, 2];
const ROOM_COUNT = 2;

interface Client {
  device: SimulatedDevice;
  proxy: TcpProxy;
  /** Every message that the device has queued, in order. */
  sentMessages: { roomId: string; id: string }[];
}

const stepArbitrary = fc.record({
  clientIndex: fc.nat(ACCOUNT_INDEXES.length - 1),
  roomIndex: fc.nat(ROOM_COUNT - 1),
  action: fc.oneof(
    { weight: 12, arbitrary: fc.constant('send') },
    { weight: 1, arbitrary: fc.constant('cut') },
    { weight: 1, arbitrary: fc.constant('reconnect') }
  ),
  pauseMs: fc.nat(8),
});

/** One life of the server process. */
const roundArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 25, maxLength: 35 }),
  killDelayMs: fc.nat(12),
});

type Round = typeof roundArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

let server: DevServer;
let clients: Client[] = [];
let roomIds: string[];

async function startClient(accountIndex: number): Promise<Client> {
  const proxy = await startTcpProxy(server.serverUrl);
  const device = await startSimulatedDevice(proxy.serverUrl, await server.signIn(accountIndex));
  return { device, proxy, sentMessages: [] };
}

async function createGroup() {
  const { directApi } = (clients[0] as Client).device;
  const memberIds = clients.slice(2).map(({ device }) => device.userId);
  return (await directApi.rooms.create({ type: 'group', name: 'ตึก B', memberIds })).id;
}

beforeAll(async () => {
  server = await startDevServer();
  clients = await Promise.all(ACCOUNT_INDEXES.map(startClient));
  roomIds = await Promise.all(Array.from({ length: ROOM_COUNT }, createGroup));
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  clients.forEach(({ device }) => device.services.stop());
  await Promise.all(clients.map(({ proxy }) => proxy.stop()));
  await server.stop();
});

function sendMessage({ device, sentMessages }: Client, roomId: string) {
  const { payload } = device.services.store.dispatch(
    queueMessage(roomId, `${sentMessages.length}`)
  );
  sentMessages.push({ roomId, id: payload.id });
}

function listQueuedEntries() {
  return clients.flatMap(({ device }) => device.services.store.getState().outbox);
}

async function runRound({ steps, killDelayMs }: Round) {
  // Backoffs would leave the new process idle, so the devices reconnect as on a foreground.
  clients.forEach(({ device }) => device.services.handleForeground());
  await waitUntil(() => expect(listQueuedEntries()).toEqual([]));

  for (const { clientIndex, roomIndex, action, pauseMs } of steps) {
    const client = clients[clientIndex] as Client;
    if (action === 'send') {
      sendMessage(client, roomIds[roomIndex] as string);
    } else if (action === 'cut') {
      client.proxy.cutConnections();
    } else {
      client.device.services.handleForeground();
    }
    await delay(pauseMs);
  }

  // Each queue has a request in flight, or about to be, when the process dies.
  clients.forEach(client => roomIds.forEach(roomId => sendMessage(client, roomId)));
  await delay(killDelayMs);
  await server.restart();
}

/** The outbox drops an entry once it is acknowledged, so a lost message would be missing here. */
async function expectStoredOnceInOrder({ device, sentMessages }: Client, roomId: string) {
  const expectedIds = sentMessages.filter(message => message.roomId === roomId).map(({ id }) => id);
  const { messages } = await fetchHistory(device.directApi, roomId);
  const storedIds = messages.map(({ clientMessageId = '' }) => clientMessageId);

  expect(storedIds.filter(id => expectedIds.includes(id))).toEqual(expectedIds);
}

test(
  `no message is lost, duplicated or reordered by ${KILL_COUNT} SIGKILLs, and every device converges`,
  async () => {
    for (const round of fc.sample(roundArbitrary, {
      seed: SEED,
      numRuns: KILL_COUNT,
      unbiased: true,
    })) {
      await runRound(round);
    }

    // After the last kill, the devices recover through their own backoffs.
    await waitUntil(() => expect(listQueuedEntries()).toEqual([]));
    for (const client of clients) {
      await Promise.all(roomIds.map(roomId => expectStoredOnceInOrder(client, roomId)));
      await waitUntil(() => expectCacheToMatchServer(client.device));
    }
  },
  TEST_TIMEOUT_MS
);
