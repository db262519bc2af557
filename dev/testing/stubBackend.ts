import type { RoomChange, UserChange } from '../../src/api/types';
import type { CreateSocket, SocketOptions } from '../../src/realtime/socket';
import { createStubData, type StubSeed } from './stubData';
import { createStubRouter, type Routes } from './stubRouter';
import { createDefaultRoutes } from './stubRoutes';

export type StubBackend = ReturnType<typeof createStubBackend>;

/** An in-memory stand-in for the server. Its socket emits only what a test passes to `emit`. */
export function createStubBackend(seed: StubSeed, routes: Routes = {}) {
  const data = createStubData(seed);
  const defaultRoutes = createDefaultRoutes(data);
  let connectedSocket: SocketOptions | undefined;
  let connectCount = 0;

  const createSocket: CreateSocket = options => ({
    connect() {
      connectedSocket = options;
      connectCount += 1;
      options.onConnectionChange(true);
    },
    disconnect() {
      connectedSocket = undefined;
      options.onConnectionChange(false);
    },
  });

  return {
    ...createStubRouter({ ...defaultRoutes, ...routes }),
    data,
    defaultRoutes,
    createSocket,
    emit: (change: RoomChange | UserChange) => connectedSocket?.onChange(change),
    dropSocket: () => connectedSocket?.onConnectionChange(false),
    getConnectCount: () => connectCount,
  };
}
