import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import type { AudioRoutes } from '../native/callAudio';
import type { LinkStatus } from './peerLink';

/** `joining` covers the microphone prompt and the request. `outgoing` rings on the other side. */
export type CallPhase = 'incoming' | 'joining' | 'outgoing' | 'active' | 'ended';

export type CallOutcome =
  | 'ended'
  | 'declined'
  | 'busy'
  | 'missed'
  | 'removed'
  | 'answered_elsewhere'
  | 'connection_failed'
  | 'microphone_denied'
  | 'microphone_unavailable'
  | ApiErrorCode;

export interface CurrentCall {
  phase: CallPhase;
  roomId: string;
  /** Unknown until the server has answered an invitation. */
  callId?: string;
  /** The other user of a direct call, once the server has named them. */
  otherUserId?: string;
  /** Why the call ended or, while it is `incoming`, why the last answer failed. */
  outcome?: CallOutcome;
  participants: Schemas['CallParticipant'][];
  selfPeerId?: string;
  /** By peer ID. */
  linkStatuses: Record<string, LinkStatus>;
  speakingPeerIds: string[];
  /** When the call became active on this device, by this device's clock. */
  activeSinceMs?: number;
  routes?: AudioRoutes;
  isMuted: boolean;
  isMinimized: boolean;
}

type NewCall = Pick<CurrentCall, 'phase' | 'roomId' | 'callId' | 'otherUserId'>;

/** The one call of this device. None of it is stored. */
export const callSlice = createSlice({
  name: 'call',
  initialState: {} as { current?: CurrentCall },
  reducers: {
    callOpened(state, { payload }: PayloadAction<NewCall>) {
      state.current = {
        ...payload,
        participants: [],
        linkStatuses: {},
        speakingPeerIds: [],
        isMuted: false,
        isMinimized: false,
      };
    },
    callUpdated(state, { payload }: PayloadAction<Partial<CurrentCall>>) {
      if (state.current) {
        Object.assign(state.current, payload);
      }
    },
    /** The user has left the call screen, which minimises a live call and closes an ended one. */
    callDismissed(state) {
      state.current = isLive(state.current) ? { ...state.current, isMinimized: true } : undefined;
    },
    callClosed(state) {
      state.current = undefined;
    },
  },
});

export const { callOpened, callUpdated, callDismissed, callClosed } = callSlice.actions;

export function isLive(call: CurrentCall | undefined): call is CurrentCall {
  return call !== undefined && call.phase !== 'ended';
}
