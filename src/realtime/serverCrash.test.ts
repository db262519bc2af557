/** @jest-environment node */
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
/** The number of messages that each device keeps queued for each room. */
const BACKLOG_SIZE = 3;

interface Client {
  device: SimulatedDevice;
  proxy: TcpProxy;
  /** Every message that the device has queued, in order. */
  sentMessages: { roomId: string; id: string }[];
}

const stepArbitrary = fc.record({
  clientIndex: fc.nat(ACCOUNT_INDEXES.length - 1),
  action: fc.constantFrom('cut', 'cutAndReconnect', 'reconnect'),
  /** How many more messages the server acknowledges before the next step or the kill. */
  messageCount: fc.integer({ min: 1, max: 15 }),
});

/** The steps during one life of the server process. */
const roundArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 4 });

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

function listQueuedMessages({ device }: Client) {
  return device.services.store.getState().outbox.filter(entry => entry.kind === 'message');
}

/** Replaces each acknowledged message at once, so no queue is ever empty. Returns a stop function. */
function startLoad(client: Client) {
  const { store } = client.device.services;

  function fillQueues() {
    for (const roomId of roomIds) {
      while (
        listQueuedMessages(client).filter(entry => entry.roomId === roomId).length < BACKLOG_SIZE
      ) {
        const action = queueMessage(roomId, `${client.sentMessages.length}`);
        client.sentMessages.push({ roomId, id: action.payload.id });
        store.dispatch(action);
      }
    }
  }

  fillQueues();
  return store.subscribe(fillQueues);
}

/** Waits until the server has acknowledged `messageCount` more messages from `senders`. */
function waitForAcknowledgements(senders: Client[], messageCount: number) {
  const countSentMessages = () =>
    senders.reduce((sum, { sentMessages }) => sum + sentMessages.length, 0);
  const expectedCount = countSentMessages() + messageCount;
  return waitUntil(() => expect(countSentMessages()).toBeGreaterThanOrEqual(expectedCount));
}

async function runRound(steps: Round) {
  // Backoffs would leave the new process idle, so the devices reconnect as on a foreground.
  clients.forEach(({ device }) => device.services.handleForeground());
  await Promise.all(clients.map(client => waitForAcknowledgements([client], 1)));

  for (const { clientIndex, action, messageCount } of steps) {
    const { device, proxy } = clients[clientIndex] as Client;
    if (action !== 'reconnect') {
      proxy.cutConnections();
    }
    if (action !== 'cut') {
      device.services.handleForeground();
    }
    await waitForAcknowledgements(clients, messageCount);
  }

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
  `no message is lost, duplicated or reordered by ${KILL_COUNT} SIGKILLs under load, and every device converges`,
  async () => {
    const rounds = fc.sample(roundArbitrary, { seed: SEED, numRuns: KILL_COUNT, unbiased: true });
    const stopFunctions = clients.map(startLoad);
    for (const round of rounds) {
      await runRound(round);
    }
    stopFunctions.forEach(stopLoad => stopLoad());

    // After the last kill, the devices recover through their own backoffs.
    await waitUntil(() => expect(clients.flatMap(listQueuedMessages)).toEqual([]));
    for (const client of clients) {
      await Promise.all(roomIds.map(roomId => expectStoredOnceInOrder(client, roomId)));
      await waitUntil(() => expectCacheToMatchServer(client.device));
    }
  },
  TEST_TIMEOUT_MS
);
