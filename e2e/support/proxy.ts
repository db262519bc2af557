import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnFreePort, LOOPBACK_HOST } from './ports';

export interface TcpProxy {
  url: string;
  /** While disconnected, the proxy resets every open and new connection. */
  setConnected(isConnected: boolean): void;
  close(): Promise<void>;
}

/**
 * Starts a TCP proxy between one device and the server on `targetPort`. Chromium's offline
 * emulation alone does not close an open WebSocket.
 */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const clientSockets = new Set<Socket>();
  let isAccepting = true;

  const server = createServer(clientSocket => {
    if (!isAccepting) {
      clientSocket.destroy();
      return;
    }
    clientSockets.add(clientSocket);
    const serverSocket = connect(targetPort, LOOPBACK_HOST);
    pipeline(clientSocket, serverSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  const port = await listenOnFreePort(server);

  function setConnected(isConnected: boolean) {
    isAccepting = isConnected;
    if (!isConnected) {
      clientSockets.forEach(socket => socket.destroy());
    }
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    setConnected,
    async close() {
      setConnected(false);
      await once(server.close(), 'close');
    },
  };
}
