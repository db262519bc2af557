import type {
  AudioRoutes,
  AudioSessionOptions,
  CallAudio,
  IncomingCallNotice,
  IncomingCallResponse,
} from '../../src/native/callAudio';
import { createResponseQueue } from '../../src/native/responseQueue';

export interface CallAudioState {
  isRingtonePlaying: boolean;
  isRingbackPlaying: boolean;
  /** Null outside a session. */
  routes: AudioRoutes | null;
  incomingCall: IncomingCallNotice | null;
}

export interface FakeCallAudio extends CallAudio {
  state: CallAudioState;
  /** Changes the routes of the session, as connecting a headset does. */
  setRoutes(routes: AudioRoutes): void;
  respond(response: IncomingCallResponse): Promise<void>;
}

/** Creates the call audio of a phone without a headset. */
export function createFakeCallAudio(): FakeCallAudio {
  const responseQueue = createResponseQueue<IncomingCallResponse>();
  const state: CallAudioState = {
    isRingtonePlaying: false,
    isRingbackPlaying: false,
    routes: null,
    incomingCall: null,
  };
  let session: AudioSessionOptions | undefined;

  function updateState(changes: Partial<CallAudioState>) {
    Object.assign(state, changes);
  }

  function setRoutes(routes: AudioRoutes) {
    updateState({ routes });
    session?.onRoutesChange(routes);
  }

  return {
    state,
    setRoutes,
    respond: responseQueue.deliver,
    startRingtone: () => updateState({ isRingtonePlaying: true }),
    stopRingtone: () => updateState({ isRingtonePlaying: false }),
    startRingback: () => updateState({ isRingbackPlaying: true }),
    stopRingback: () => updateState({ isRingbackPlaying: false }),
    async startSession(options) {
      session = options;
      setRoutes({ available: ['earpiece', 'speaker'], selected: 'earpiece' });
    },
    async stopSession() {
      session = undefined;
      updateState({ routes: null, isRingbackPlaying: false });
    },
    selectRoute(selected) {
      if (state.routes) {
        setRoutes({ ...state.routes, selected });
      }
    },
    showIncomingCall: async incomingCall => updateState({ incomingCall }),
    hideIncomingCall: async () => updateState({ incomingCall: null }),
    setResponseHandler: responseQueue.setHandler,
  };
}
