/** @jest-environment node */
import { EventEmitter, once } from 'node:events';

import { startSocketServer } from '../../dev/testing/socketServer';
import { createSocket, type RealtimeSocket } from './socket';

let server: Awaited<ReturnType<typeof startSocketServer>>;
let socket: RealtimeSocket;
let events: EventEmitter;

beforeEach(async () => {
  server = await startSocketServer();
  events = new EventEmitter();
  socket = createSocket({
    serverUrl: server.serverUrl,
    token: 'token',
    onConnectionChange: isConnected => events.emit(isConnected ? 'connected' : 'disconnected'),
    onChange: change => events.emit('change', change),
    onNotification: notification => events.emit('notification', notification),
    onEvent: (eventName, payload) => events.emit(`event ${eventName}`, payload),
    onUnauthorized: () => events.emit('unauthorized'),
  });
});

afterEach(async () => {
  socket.disconnect();
  await server.io.close();
});

async function connect() {
  socket.connect();
  await once(events, 'connected');
}

function getServerSockets() {
  return [...server.io.sockets.sockets.values()];
}

test('the handshake carries the token', async () => {
  await connect();

  expect(getServerSockets()[0]?.handshake.auth).toEqual({ token: 'token' });
});

test('changes are passed on and other events are not', async () => {
  await connect();
  const change = { log: 'room', roomId: 'r1', seq: 1, type: 'message:new' };

  server.io.emit('typing');
  server.io.emit(change.type, change);

  expect(await once(events, 'change')).toEqual([change]);
});

test('a notification is passed on and acknowledged', async () => {
  await connect();
  const received = once(events, 'notification');

  await getServerSockets()[0]?.emitWithAck('notification', { id: 'n1' });

  expect(await received).toEqual([{ id: 'n1' }]);
});

test('a handshake refused as unauthorized is reported', async () => {
  server.refuseNextHandshake('unauthorized');

  socket.connect();

  await expect(once(events, 'unauthorized')).resolves.toEqual([]);
});

test('a handshake refused as unavailable is retried', async () => {
  server.refuseNextHandshake('unavailable');

  await connect();

  expect(getServerSockets()).toHaveLength(1);
});

test('a disconnect by the server is followed by a reconnect', async () => {
  await connect();

  server.io.disconnectSockets(true);
  await once(events, 'connected');

  expect(getServerSockets()).toHaveLength(1);
});

test('a closed transport is followed by a reconnect', async () => {
  await connect();

  getServerSockets()[0]?.conn.close();
  await once(events, 'connected');

  expect(getServerSockets()).toHaveLength(1);
});
