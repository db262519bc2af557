import type { GameSession, Notification, RoomChange, UserChange } from '../../src/api/types';
import type { ServerEvents } from '../../src/realtime/channel';
import type { CreateSocket, SocketOptions } from '../../src/realtime/socket';
import { createStubData, type StubSeed } from './stubData';
import { createStubRouter, type Routes } from './stubRouter';
import { createDefaultRoutes } from './stubRoutes';

export type StubBackend = ReturnType<typeof createStubBackend>;

/** An in-memory stand-in for the server. Its socket emits only what a test passes to `emit`. */
export function createStubBackend(seed: StubSeed, routes: Routes = {}) {
  const data = createStubData(seed);
  const defaultRoutes = createDefaultRoutes(data);
  const router = createStubRouter({ ...defaultRoutes, ...routes });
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
    emitWithAck: (eventName, payload) =>
      connectedSocket
        ? router.acknowledgeEvent(eventName, payload)
        : Promise.reject(new Error('the socket is not connected')),
  });

  return {
    ...router,
    data,
    defaultRoutes,
    createSocket,
    emit: (change: RoomChange | UserChange) => connectedSocket?.onChange(change),
    emitEvent: <Name extends keyof ServerEvents>(eventName: Name, payload: ServerEvents[Name]) =>
      connectedSocket?.onEvent(eventName, payload),
    /** Logs a `game:move`, and emits it if a socket is connected. */
    emitGame(game: GameSession) {
      const change = data.addUserChange({ type: 'game:move', entityId: game.game.id, game });
      connectedSocket?.onChange(change);
    },
    notify: (notification: Notification) => connectedSocket?.onNotification(notification),
    dropSocket: () => connectedSocket?.onConnectionChange(false),
    getConnectCount: () => connectCount,
  };
}
