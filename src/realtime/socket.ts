import { io } from 'socket.io-client';

import { getBackoffDelayMs } from '../api/backoff';
import type { RoomChange, UserChange } from '../api/types';

export interface SocketOptions {
  serverUrl: string;
  token: string;
  onConnectionChange(isConnected: boolean): void;
  onChange(change: RoomChange | UserChange): void;
  onUnauthorized(): void;
}

export interface RealtimeSocket {
  /** Replaces the current connection, if any, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

export type CreateSocket = (options: SocketOptions) => RealtimeSocket;

function isChange(payload: unknown): payload is RoomChange | UserChange {
  return typeof payload === 'object' && payload !== null && 'log' in payload;
}

export const createSocket: CreateSocket = options => {
  const { serverUrl, token, onConnectionChange, onChange, onUnauthorized } = options;
  let socket: ReturnType<typeof io> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(retryTimer);
    socket?.off().offAny().disconnect();
    socket = undefined;
    onConnectionChange(false);
  }

  // socket.io-client retries after a transport failure, and is then still `active`. It does not
  // retry when the server refuses the handshake or closes the socket.
  function retryIfInactive() {
    if (!socket?.active) {
      failureCount += 1;
      retryTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
    }
  }

  function connect() {
    disconnect();
    socket = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
    socket.on('connect', () => {
      failureCount = 0;
      onConnectionChange(true);
    });
    socket.on('disconnect', () => {
      onConnectionChange(false);
      retryIfInactive();
    });
    socket.on('connect_error', error => {
      if (error.message === 'unauthorized') {
        onUnauthorized();
      } else {
        retryIfInactive();
      }
    });
    // Changes of a type that this version does not know still have to advance the log's `seq`.
    socket.onAny((_eventName: string, payload: unknown) => {
      if (isChange(payload)) {
        onChange(payload);
      }
    });
  }

  return { connect, disconnect };
};
