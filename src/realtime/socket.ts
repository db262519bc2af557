import { io } from 'socket.io-client';

import { getBackoffDelayMs } from '../api/backoff';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { Notification, RoomChange, Schemas, UserChange } from '../api/types';

export interface SocketOptions {
  serverUrl: string;
  token: string;
  onConnectionChange(isConnected: boolean): void;
  onChange(change: RoomChange | UserChange): void;
  onNotification(notification: Notification): void;
  /** Receives each event that is not a change. */
  onEvent(eventName: string, payload: unknown): void;
  onUnauthorized(): void;
}

interface Acknowledgement {
  result?: unknown;
  error?: Schemas['Error'];
}

export interface RealtimeSocket {
  /** Replaces the current connection, if any, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Rejects without a connection, when the connection ends first, or after the request timeout. */
  emitWithAck(eventName: string, payload: object): Promise<Acknowledgement>;
}

export type CreateSocket = (options: SocketOptions) => RealtimeSocket;

function isChange(payload: unknown): payload is RoomChange | UserChange {
  return typeof payload === 'object' && payload !== null && 'log' in payload;
}

export const createSocket: CreateSocket = options => {
  const { serverUrl, token, onConnectionChange, onChange, onNotification, onUnauthorized } =
    options;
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
    socket.on('notification', (notification: Notification, acknowledge: () => void) => {
      acknowledge();
      onNotification(notification);
    });
    // Changes of a type that this version does not know still have to advance the log's `seq`.
    socket.onAny((eventName: string, payload: unknown) => {
      if (isChange(payload)) {
        onChange(payload);
      } else {
        options.onEvent(eventName, payload);
      }
    });
  }

  async function emitWithAck(eventName: string, payload: object): Promise<Acknowledgement> {
    // socket.io-client would buffer the event and send it late, on the next connection.
    if (!socket?.connected) {
      throw new Error('the socket is not connected');
    }
    return socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(eventName, payload);
  }

  return { connect, disconnect, emitWithAck };
};
