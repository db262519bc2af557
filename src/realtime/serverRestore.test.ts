/** @jest-environment node */
import { startDevServer, type DevServer } from '../../dev/testing/devServer';
import { expectCacheToMatchServer } from '../../dev/testing/invariant/compareCache';
import { startSimulatedDevice, type SimulatedDevice } from '../../dev/testing/simulatedDevice';
import { waitUntil } from '../../dev/testing/waitUntil';
import { createApi, type Api } from '../api/api';
import type { Schemas } from '../api/types';
import { queueMessage } from '../outbox/outboxSlice';

const BUILD_TIMEOUT_MS = 600_000;

jest.setTimeout(60_000);

let server: DevServer;
let session: Schemas['Session'];
let api: Api;
let roomId: string;
let device: SimulatedDevice;

beforeAll(async () => {
  server = await startDevServer();
  session = await server.signIn(0);
  api = createApi({ serverUrl: server.serverUrl, fetch, token: session.token });
  ({ id: roomId } = await api.rooms.create({ type: 'group', name: 'Tower B', memberIds: [] }));
  await sendTexts('Backed up');
  await server.createBackup();
}, BUILD_TIMEOUT_MS);

/** Leaves an offline device that has seen messages and a name that the restored server lacks. */
beforeEach(async () => {
  device = await startSimulatedDevice(server.serverUrl, session);
  await sendTexts('Undone 1', 'Undone 2');
  await api.account.update({ displayName: 'Undone name' });
  await waitUntil(() => expect(getCachedTexts()).toContain('Undone 2'));
  await waitUntil(() => expectCacheToMatchServer(device));
  device.network.setOnline(false);
  await server.restoreBackup();
});

afterEach(() => device.services.stop());
afterAll(() => server.stop());

async function sendTexts(...texts: string[]) {
  for (const text of texts) {
    await api.messages.send(roomId, { clientMessageId: text, text });
  }
}

function getCachedTexts() {
  const history = device.services.cache.getCollection(roomId, 'messages');
  return history?.messages.flatMap(({ text }) => text ?? []);
}

test('a device that is ahead of the restored server gets the restored data', async () => {
  device.network.setOnline(true);

  await waitUntil(() => expect(getCachedTexts()).toEqual(['Backed up']));
  await waitUntil(() => expectCacheToMatchServer(device));
});

test('a device gets the changes that reuse its sequence numbers', async () => {
  await sendTexts('New 1', 'New 2', 'New 3');

  device.network.setOnline(true);

  await waitUntil(() => expect(getCachedTexts()).toEqual(['Backed up', 'New 1', 'New 2', 'New 3']));
});

test('a device that starts from its stored cache keeps and sends its outbox', async () => {
  device.services.store.dispatch(queueMessage(roomId, 'Queued'));
  await device.services.handleBackground();
  await device.restart();

  device.network.setOnline(true);

  await waitUntil(() => expect(getCachedTexts()).toEqual(['Backed up', 'Queued']));
  await waitUntil(() => expect(device.services.store.getState().outbox).toEqual([]));
});
