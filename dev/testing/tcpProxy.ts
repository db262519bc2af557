import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Relays a free loopback port to `serverUrl`, so that a test can cut one device's connections. */
export async function startTcpProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isAccepting = true;

  function relaySocket(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = createServer(downstream => {
    if (!isAccepting) {
      downstream.destroy();
      return;
    }
    const upstream = connect(Number(port), hostname);
    relaySocket(downstream, upstream);
    relaySocket(upstream, downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections() {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    cutConnections,
    /** While disconnected, the proxy closes every open and new connection. */
    setConnected(isConnected: boolean) {
      isAccepting = isConnected;
      if (!isConnected) {
        cutConnections();
      }
    },
    async stop() {
      server.close();
      cutConnections();
      await once(server, 'close');
    },
  };
}
