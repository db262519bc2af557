import { getErrorCode } from '../api/errors';
import type { CallSession, CallSignal } from '../api/types';
import type { Channel } from '../realtime/channel';
import type { AppStore } from '../services/store';
import { waitForSocket } from './waitForSocket';

const SESSION_EVENTS = ['call:invite', 'call:join', 'call:end'] as const;

interface SignallingOptions {
  channel: Channel;
  store: AppStore;
  onSession(session: CallSession): void;
  onSignal(signal: CallSignal): void;
}

interface CallTarget {
  roomId: string;
  /** Joins this call. Without it, the request starts a call or joins the room's live one. */
  callId?: string;
}

/** Each of these requests is repeated, if still needed, by the sync of the next connection. */
function ignoreFailure(request: Promise<unknown>) {
  request.catch(() => undefined);
}

/** The call events of the socket. It delivers the sessions of a call in `version` order. */
export function createSignalling({ channel, store, onSession, onSignal }: SignallingOptions) {
  const versionsByCallId = new Map<string, number>();
  /** Holds events during a request, because only its result says which call this device is in. */
  let deferredSessions: CallSession[] | undefined;

  function receiveSession(session: CallSession) {
    if (deferredSessions) {
      deferredSessions.push(session);
    } else if (session.version >= (versionsByCallId.get(session.call.id) ?? 0)) {
      versionsByCallId.set(session.call.id, session.version);
      onSession(session);
    }
  }

  async function sendRequest({ roomId, callId }: CallTarget, signal: AbortSignal) {
    if (store.getState().device.isNetworkOnline) await waitForSocket(channel);
    if (signal.aborted) throw new Error(`the call in room ${roomId} was cancelled`);
    return callId
      ? channel.request('call:join', { callId })
      : channel.request('call:invite', { roomId });
  }

  const unsubscribers = [
    ...SESSION_EVENTS.map(eventName => channel.subscribe(eventName, receiveSession)),
    channel.subscribe('call:signal', onSignal),
  ];

  return {
    /** Calls `onAccepted`, and then delivers the result before the events that it deferred. */
    async requestSession(
      target: CallTarget,
      signal: AbortSignal,
      onAccepted: (callId: string) => void
    ) {
      const sessions: CallSession[] = [];
      deferredSessions = sessions;
      try {
        const session = await sendRequest(target, signal).catch((error: unknown) => {
          // A return to the foreground can replace the socket during the request.
          if (getErrorCode(error) !== 'network_unavailable' || signal.aborted) throw error;
          return sendRequest(target, signal);
        });
        sessions.unshift(session);
        onAccepted(session.call.id);
      } finally {
        deferredSessions = undefined;
        sessions.forEach(receiveSession);
      }
    },

    /** Resolves whether the server has a call for this device, or undefined without an answer. */
    async syncSession(): Promise<boolean | undefined> {
      const result = await channel.request('call:sync', {}).catch(() => undefined);
      if (result?.session) receiveSession(result.session);
      return result && result.session !== undefined;
    },

    sendEnd: (callId: string) => ignoreFailure(channel.request('call:end', { callId })),
    sendMute: (callId: string, muted: boolean) =>
      ignoreFailure(channel.request('call:mute', { callId, muted })),
    sendSignal(signal: Omit<CallSignal, 'callId'>) {
      const callId = store.getState().call.current?.callId;
      if (callId) ignoreFailure(channel.request('call:signal', { ...signal, callId }));
    },
    stop: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}
