/** @jest-environment node */
import type { Socket } from 'socket.io';

import { startSocketServer } from '../../dev/testing/socketServer';
import { waitUntil } from '../../dev/testing/waitUntil';
import { createChannel, type Channel } from './channel';
import { createSocket, type RealtimeSocket } from './socket';

const TYPING_UPDATE = { roomId: 'r1', users: [] };

let server: Awaited<ReturnType<typeof startSocketServer>>;
let socket: RealtimeSocket;
let channel: Channel;

beforeEach(async () => {
  server = await startSocketServer();
  const link = createChannel((eventName, payload) => socket.emitWithAck(eventName, payload));
  channel = link.channel;
  socket = createSocket({
    serverUrl: server.serverUrl,
    token: 'token',
    onConnectionChange: link.setConnected,
    onEvent: link.receiveEvent,
    onChange: jest.fn(),
    onNotification: jest.fn(),
    onUnauthorized: jest.fn(),
  });
});

afterEach(async () => {
  socket.disconnect();
  await server.io.close();
});

/** Replaces the connection, and returns the server's end of the new one. */
async function connect() {
  const connection = new Promise<Socket>(resolve => server.io.once('connection', resolve));
  socket.connect();
  await waitUntil(() => expect(channel.isConnected()).toBe(true));
  return connection;
}

test("a request resolves with the acknowledgement's result", async () => {
  (await connect()).on('call:sync', (_payload, acknowledge) =>
    acknowledge({ result: { session: { version: 3 } } })
  );

  expect(await channel.request('call:sync', {})).toEqual({ session: { version: 3 } });
});

test("a refused request rejects with the server's code", async () => {
  (await connect()).on('call:join', (_payload, acknowledge) =>
    acknowledge({ error: { code: 'call_full', message: 'full' } })
  );

  await expect(channel.request('call:join', { callId: 'c1' })).rejects.toMatchObject({
    code: 'call_full',
  });
});

test('a request before the connection opens is rejected instead of buffered', async () => {
  socket.connect();

  await expect(channel.request('call:sync', {})).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

test('a request in flight is rejected when the socket is replaced', async () => {
  await connect();
  const request = channel.request('call:sync', {});

  socket.connect();

  await expect(request).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('a listener receives the events of a replacement socket', async () => {
  const listener = jest.fn();
  await connect();
  channel.subscribe('typing:update', listener);

  (await connect()).emit('typing:update', TYPING_UPDATE);

  await waitUntil(() => expect(listener).toHaveBeenCalledWith(TYPING_UPDATE));
});
