import { ApiError } from '../api/errors';
import type { CallSession, CallSignal, Schemas } from '../api/types';
import type { RealtimeSocket } from './socket';

interface ClientEvents {
  'call:invite': { payload: Schemas['CallInviteRequest']; result: CallSession };
  'call:join': { payload: Schemas['CallRequest']; result: CallSession };
  'call:end': { payload: Schemas['CallRequest']; result: void };
  'call:mute': { payload: Schemas['CallMuteRequest']; result: void };
  'call:signal': { payload: CallSignal; result: void };
  'call:sync': { payload: Record<string, never>; result: Schemas['CallSyncResult'] };
  'typing:start': { payload: Schemas['TypingRequest']; result: void };
}

export type ClientEventName = keyof ClientEvents;

export interface ServerEvents {
  'call:invite': CallSession;
  'call:join': CallSession;
  'call:end': CallSession;
  'call:signal': CallSignal;
  'typing:update': Schemas['TypingUpdate'];
  'read:update': Schemas['ReadMarkerList'];
}

/** The socket events that are in no change log. Listeners outlive each connection. */
export interface Channel {
  /** Rejects with the server's refusal, or with `network_unavailable`. It is never buffered. */
  request<Name extends ClientEventName>(
    eventName: Name,
    payload: ClientEvents[Name]['payload']
  ): Promise<ClientEvents[Name]['result']>;
  subscribe<Name extends keyof ServerEvents>(
    eventName: Name,
    listener: (payload: ServerEvents[Name]) => void
  ): () => void;
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
  isConnected(): boolean;
}

/** Returns the channel, and the two functions through which the socket feeds it. */
export function createChannel(emitWithAck: RealtimeSocket['emitWithAck']) {
  const subscriptions = new Set<{ eventName: string; listener(payload: unknown): void }>();
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  let isConnected = false;

  const channel: Channel = {
    async request(eventName, payload) {
      const { result, error } = await emitWithAck(eventName, payload).catch((cause: unknown) => {
        const message = `event ${eventName} was not acknowledged`;
        throw new ApiError({ code: 'network_unavailable', message, cause });
      });
      if (error) {
        throw new ApiError(error);
      }
      return result as ClientEvents[typeof eventName]['result'];
    },
    subscribe(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    subscribeToConnection(listener) {
      connectionListeners.add(listener);
      return () => void connectionListeners.delete(listener);
    },
    isConnected: () => isConnected,
  };

  return {
    channel,
    receiveEvent(eventName: string, payload: unknown) {
      [...subscriptions]
        .filter(subscription => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(payload));
    },
    setConnected(isSocketConnected: boolean) {
      if (isSocketConnected !== isConnected) {
        isConnected = isSocketConnected;
        [...connectionListeners].forEach(listener => listener(isSocketConnected));
      }
    },
  };
}
