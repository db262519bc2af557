import type { CallSession, CallSignal } from '../api/types';
import { createI18n } from '../i18n/createI18n';
import type { NativeModules } from '../native/modules';
import type { Microphone } from '../native/webRtc';
import type { AppStore } from '../services/store';
import { watchState } from '../state/watchState';
import { callUpdated, type CallOutcome } from './callSlice';
import { createMesh } from './mesh';
import { startSpeakerDetector } from './speakerDetector';

interface CallMediaOptions {
  nativeModules: NativeModules;
  store: AppStore;
  sendSignal(signal: Omit<CallSignal, 'callId'>): void;
}

export class MicrophoneError extends Error {
  constructor(readonly outcome: Extract<CallOutcome, `microphone_${string}`>) {
    super(`the microphone could not be opened: ${outcome}`);
  }
}

async function openMicrophone({ permissions, webRtc }: NativeModules): Promise<Microphone> {
  const status = await permissions.request('microphone');
  if (status === 'denied' || status === 'blocked') {
    throw new MicrophoneError('microphone_denied');
  }
  return webRtc.openMicrophone().catch(() => {
    throw new MicrophoneError('microphone_unavailable');
  });
}

export type CallMedia = Awaited<ReturnType<typeof openCallMedia>>;

/** Acquires what one call holds: the microphone, the system's audio session and the mesh. */
export async function openCallMedia({ nativeModules, store, sendSignal }: CallMediaOptions) {
  const { callAudio } = nativeModules;
  const microphone = await openMicrophone(nativeModules);
  const { t } = createI18n(store.getState().preferences.language);
  await callAudio
    .startSession({
      notice: { title: t('calls.notice.title'), body: t('calls.notice.body') },
      onRoutesChange: routes => store.dispatch(callUpdated({ routes })),
    })
    .catch((error: unknown) => console.warn('the audio session did not start', error));

  const mesh = createMesh({
    microphone,
    sendSignal: (toPeerId, signal) => sendSignal({ ...signal, toPeerId }),
    onStatusChange: linkStatuses => store.dispatch(callUpdated({ linkStatuses })),
  });
  let earlySignals: CallSignal[] = [];
  let stopSpeakerDetector: (() => void) | undefined;

  const unsubscribers = [
    watchState(
      store,
      state => state.call.current?.isMuted ?? false,
      isMuted => microphone.setMuted(isMuted)
    ),
    watchState(
      store,
      // Only the visible call screen shows speakers, and polling costs battery.
      ({ call, device }) => device.isForeground && !call.current?.isMinimized,
      isVisible => {
        stopSpeakerDetector?.();
        store.dispatch(callUpdated({ speakingPeerIds: [] }));
        if (isVisible) {
          stopSpeakerDetector = startSpeakerDetector({
            getAudioLevels: mesh.getAudioLevels,
            onChange: speakingPeerIds => store.dispatch(callUpdated({ speakingPeerIds })),
          });
        }
      }
    ),
  ];

  /** A signal can arrive before the session that names its sender. */
  function receiveSignal(signal: CallSignal) {
    if (signal.fromPeerId && !mesh.receiveSignal(signal.fromPeerId, signal)) {
      earlySignals.push(signal);
    }
  }

  return {
    receiveSignal,
    requireRestart: mesh.requireRestart,
    restartDisconnectedLinks: mesh.restartDisconnectedLinks,

    applySession({ participants, selfPeerId, ice }: CallSession) {
      if (!selfPeerId || !ice) return;
      mesh.update(participants, selfPeerId, ice);
      const signals = earlySignals.filter(({ toPeerId }) => toPeerId === selfPeerId);
      earlySignals = [];
      signals.forEach(receiveSignal);
    },

    close() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      stopSpeakerDetector?.();
      mesh.close();
      microphone.release();
      callAudio
        .stopSession()
        .catch((error: unknown) => console.warn('the audio session did not stop', error));
    },
  };
}
