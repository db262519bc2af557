import createLimiter from 'p-limit';

import type { CallSignal } from '../api/types';
import type {
  IceCandidate,
  IceConfiguration,
  Microphone,
  PeerConnectionState,
} from '../native/webRtc';

/** `disconnected` often clears by itself, so its first ICE restart waits this long. */
export const DISCONNECTED_DELAY_MS = 2000;
export const RESTART_INTERVAL_MS = 10_000;
export const CONNECTION_TIMEOUT_MS = 30_000;

/** A `failed` link keeps restarting ICE, and can still become `connected`. */
export type LinkStatus = 'connecting' | 'connected' | 'reconnecting' | 'failed';

export type LinkSignal = Pick<CallSignal, 'type' | 'sdp' | 'candidate'>;

interface PeerLinkOptions {
  microphone: Microphone;
  configuration: IceConfiguration;
  /** Only one side of a pair makes offers, so offers never collide. */
  isOfferer: boolean;
  sendSignal(signal: LinkSignal): void;
  onStatusChange(): void;
}

export type PeerLink = ReturnType<typeof createPeerLink>;

/** Negotiates the peer connection to one participant, and restarts ICE until it is connected. */
export function createPeerLink(options: PeerLinkOptions) {
  const { microphone, configuration, isOfferer, sendSignal, onStatusChange } = options;
  const limit = createLimiter(1);
  const earlyCandidates: IceCandidate[] = [];
  /** The offer that awaits its answer, followed by its candidates. */
  let unansweredSignals: LinkSignal[] = [];
  let hasRemoteDescription = false;
  let connectionState: PeerConnectionState = 'new';
  let isRestartRequired = false;
  let isClosed = false;
  let status: LinkStatus = 'connecting';
  let restartTimer = setTimeout(restartIce, RESTART_INTERVAL_MS);
  let failureTimer = setTimeout(() => setStatus('failed'), CONNECTION_TIMEOUT_MS);

  const connection = microphone.createPeerConnection(configuration, {
    onIceCandidate: candidate => enqueueTask(() => sendCandidate(candidate)),
    onStateChange(state) {
      connectionState = state;
      updateStatus();
    },
  });

  /** Runs the steps of a negotiation in order. The next ICE restart repairs a failed step. */
  function enqueueTask(task: () => void | Promise<void>) {
    limit(() => (isClosed ? undefined : task())).catch((error: unknown) => {
      if (!isClosed) console.warn('a negotiation step of a peer connection failed', error);
    });
  }

  function setStatus(nextStatus: LinkStatus) {
    status = nextStatus;
    onStatusChange();
  }

  function clearTimers() {
    clearTimeout(restartTimer);
    clearTimeout(failureTimer);
  }

  function updateStatus() {
    if (isClosed) return;
    if (connectionState === 'connected' && !isRestartRequired) {
      clearTimers();
      setStatus('connected');
    } else if (status === 'connected') {
      restartTimer = setTimeout(restartIce, DISCONNECTED_DELAY_MS);
      failureTimer = setTimeout(() => setStatus('failed'), CONNECTION_TIMEOUT_MS);
      setStatus('reconnecting');
    }
  }

  function sendCandidate(candidate: IceCandidate) {
    const signal: LinkSignal = { type: 'candidate', candidate };
    if (unansweredSignals.length > 0) unansweredSignals.push(signal);
    sendSignal(signal);
  }

  /** Repeats an unanswered offer: a late answer to it would not match a newer one. */
  async function sendOffer() {
    if (unansweredSignals.length === 0) {
      const sdp = await connection.createOffer({ iceRestart: hasRemoteDescription });
      unansweredSignals = [{ type: 'offer', sdp }];
    }
    unansweredSignals.forEach(signal => sendSignal(signal));
  }

  function restartIce() {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartIce, RESTART_INTERVAL_MS);
    enqueueTask(isOfferer ? sendOffer : () => sendSignal({ type: 'restart' }));
  }

  async function applyDescription(type: 'offer' | 'answer', sdp: string) {
    unansweredSignals = [];
    await connection.setRemoteDescription({ type, sdp });
    hasRemoteDescription = true;
    if (type === 'offer') {
      sendSignal({ type: 'answer', sdp: await connection.createAnswer() });
    }
    isRestartRequired = false;
    updateStatus();
    await Promise.all(earlyCandidates.splice(0).map(early => connection.addIceCandidate(early)));
  }

  async function applySignal({ type, sdp, candidate }: LinkSignal) {
    const isExpected = isOfferer
      ? type === 'answer' && unansweredSignals.length > 0
      : type === 'offer';
    if (sdp && isExpected) {
      await applyDescription(isOfferer ? 'answer' : 'offer', sdp);
    } else if (type === 'restart' && isOfferer) {
      await sendOffer();
    } else if (candidate && hasRemoteDescription) {
      await connection.addIceCandidate(candidate);
    } else if (candidate) {
      earlyCandidates.push(candidate);
    }
  }

  if (isOfferer) enqueueTask(sendOffer);

  return {
    getStatus: () => status,
    getAudioLevels: () => connection.getAudioLevels(),
    receiveSignal: (signal: LinkSignal) => enqueueTask(() => applySignal(signal)),
    /** After a change of network, the connection reports `connected` for seconds without a path. */
    requireRestart() {
      isRestartRequired = true;
      updateStatus();
    },
    restartIfDisconnected() {
      if (status !== 'connected') restartIce();
    },
    close() {
      isClosed = true;
      clearTimers();
      connection.close();
    },
  };
}
