import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';

/** Starts a real Socket.IO server on a free loopback port. */
export async function startSocketServer() {
  const httpServer = createServer();
  const io = new Server(httpServer, { transports: ['websocket'] });
  const refusals: string[] = [];
  io.use((_socket, next) => {
    const refusal = refusals.shift();
    next(refusal ? new Error(refusal) : undefined);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    io,
    serverUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    /** Fails the next handshake with `message`. */
    refuseNextHandshake: (message: string) => void refusals.push(message),
  };
}
