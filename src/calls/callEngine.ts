import createLimiter from 'p-limit';

import { getErrorCode } from '../api/errors';
import type { CallSession } from '../api/types';
import type { Cache } from '../cache/cache';
import type { NativeModules } from '../native/modules';
import type { Channel } from '../realtime/channel';
import type { AppStore } from '../services/store';
import { startCallAlerts } from './callAlerts';
import { MicrophoneError, openCallMedia, type CallMedia } from './callMedia';
import { callClosed, callOpened, callUpdated, isLive, type CallOutcome } from './callSlice';
import { watchConnection } from './connectionWatcher';
import { getOutcome, getParticipation } from './sessionRules';
import { createSignalling } from './signalling';

interface CallEngineOptions {
  channel: Channel;
  store: AppStore;
  cache: Cache;
  nativeModules: NativeModules;
}

/** After these failures of an answer the call still rings, and the user can answer again. */
const RECOVERABLE_OUTCOMES: CallOutcome[] = [
  'microphone_denied',
  'microphone_unavailable',
  'network_unavailable',
];

/** The state machine of this device's one call. It publishes its state in `callSlice`. */
export function createCallEngine({ channel, store, cache, nativeModules }: CallEngineOptions) {
  const { network } = nativeModules;
  const signalling = createSignalling({
    channel,
    store,
    onSession: applySession,
    onSignal: signal => media?.receiveSignal(signal),
  });
  // One attempt at a time, so that a cancelled one has left its call before the next one joins.
  const limit = createLimiter(1);
  let attempt: AbortController | undefined;
  let media: CallMedia | undefined;
  /** A decline that the server has not received must not ring again. */
  let lastEndedCallId: string | undefined;

  function getLiveCall() {
    const { current } = store.getState().call;
    return isLive(current) ? current : undefined;
  }

  function releaseMedia() {
    attempt?.abort();
    media?.close();
    media = undefined;
  }

  /** Ends the call on this device. Without an `outcome`, its screen closes. */
  function finishCall(outcome?: CallOutcome) {
    releaseMedia();
    store.dispatch(outcome ? callUpdated({ phase: 'ended', outcome }) : callClosed());
  }

  function leaveCall(outcome?: CallOutcome) {
    const callId = getLiveCall()?.callId;
    finishCall(outcome);
    if (callId) {
      lastEndedCallId = callId;
      signalling.sendEnd(callId);
    }
  }

  function applyOtherSession({ call, selfPeerId, endReason }: CallSession) {
    if (endReason) return;
    if (selfPeerId || call.id === lastEndedCallId) {
      // The server lists this device in a call that it left offline, or lost in a crash.
      signalling.sendEnd(call.id);
    } else if (!getLiveCall()) {
      const { id: callId, roomId, startedBy: otherUserId } = call;
      store.dispatch(callOpened({ phase: 'incoming', callId, roomId, otherUserId }));
    }
  }

  function applySession(session: CallSession) {
    cache.addProfiles(session.users);
    const current = getLiveCall();
    if (current?.callId !== session.call.id) {
      applyOtherSession(session);
    } else if (session.endReason) {
      // `left` confirms this device's own request, and can arrive after it has joined again.
      if (session.endReason !== 'left' || current.phase !== 'joining') {
        finishCall(getOutcome(session, current));
      }
    } else if (session.selfPeerId && media) {
      store.dispatch(callUpdated(getParticipation(session, current)));
      media.applySession(session);
      const self = session.participants.find(({ peerId }) => peerId === session.selfPeerId);
      if (self?.muted !== current.isMuted) signalling.sendMute(session.call.id, current.isMuted);
    } else if (session.selfPeerId && current.outcome === 'network_unavailable') {
      // The server accepted an answer whose result never arrived.
      answerCall();
    }
  }

  async function joinSession(roomId: string, callId: string | undefined, signal: AbortSignal) {
    if (signal.aborted) return;
    const openedMedia = await openCallMedia({
      nativeModules,
      store,
      sendSignal: signalling.sendSignal,
    });
    if (signal.aborted) {
      openedMedia.close();
      return;
    }
    media = openedMedia;
    await signalling.requestSession({ roomId, callId }, signal, acceptedCallId => {
      if (!signal.aborted) store.dispatch(callUpdated({ callId: acceptedCallId }));
    });
  }

  function startAttempt(roomId: string, callId?: string) {
    const isAnswer = getLiveCall()?.phase === 'incoming';
    attempt = new AbortController();
    const { signal } = attempt;
    store.dispatch(callUpdated({ phase: 'joining', outcome: undefined, isMinimized: false }));
    limit(() => joinSession(roomId, callId, signal)).catch((error: unknown) => {
      if (signal.aborted) return;
      const outcome = error instanceof MicrophoneError ? error.outcome : getErrorCode(error);
      const phase = isAnswer && RECOVERABLE_OUTCOMES.includes(outcome) ? 'incoming' : 'ended';
      releaseMedia();
      store.dispatch(callUpdated({ phase, outcome }));
      // A call that arrived during the attempt has not rung yet.
      void syncCall();
    });
  }

  function answerCall() {
    const current = getLiveCall();
    if (current?.phase === 'incoming') startAttempt(current.roomId, current.callId);
  }

  async function syncCall() {
    const previous = getLiveCall();
    const hasSession = await signalling.syncSession();
    const current = getLiveCall();
    const isSameCall = current?.callId === previous?.callId && previous?.phase !== 'joining';
    if (hasSession === false && current && isSameCall && current.phase !== 'joining') {
      finishCall(current.phase === 'incoming' ? undefined : 'connection_failed');
    }
    media?.restartDisconnectedLinks();
  }

  const stopAlerts = startCallAlerts({
    nativeModules,
    store,
    cache,
    onAnswer: answerCall,
    onDecline: leaveCall,
  });
  const stopWatching = watchConnection({
    network,
    channel,
    store,
    onNetworkChange: () => media?.requireRestart(),
    onSocketConnect: () => void syncCall(),
    onConnectionLoss: () =>
      getLiveCall()?.phase === 'incoming' ? finishCall() : leaveCall('connection_failed'),
  });

  return {
    /**
     * Calls a room, or joins its call `callId`. In the room of the current call, it answers or
     * shows that call. Returns false when this device has a call in another room.
     */
    startCall(roomId: string, callId?: string): boolean {
      const current = getLiveCall();
      if (current && current.roomId !== roomId) return false;
      if (current) {
        store.dispatch(callUpdated({ isMinimized: false }));
        answerCall();
        return true;
      }
      store.dispatch(callOpened({ phase: 'joining', roomId, callId }));
      if (store.getState().device.isNetworkOnline) {
        startAttempt(roomId, callId);
      } else {
        finishCall('network_unavailable');
      }
      return true;
    },
    answerCall,
    /** Declines, cancels or leaves the call, or dismisses its outcome. */
    endCall: () => leaveCall(),
    setMuted(isMuted: boolean) {
      store.dispatch(callUpdated({ isMuted }));
      const current = getLiveCall();
      if (current?.callId && current.selfPeerId) signalling.sendMute(current.callId, isMuted);
    },
    stop() {
      leaveCall();
      signalling.stop();
      stopWatching();
      stopAlerts();
    },
  };
}
