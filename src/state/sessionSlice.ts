import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../api/types';

export type SessionStatus = 'signedOut' | 'onboarding' | 'signedIn';

interface SessionState {
  /** The owner of the cache, the drafts and the outbox. */
  user: User | null;
  isActive: boolean;
  /** Whether the server, and not the user, ended the last session. */
  wasRevoked: boolean;
}

const initialState: SessionState = { user: null, isActive: false, wasRevoked: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    ownerSet(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
    },
    sessionStarted: (_state, { payload: user }: PayloadAction<User>) => ({
      user,
      isActive: true,
      wasRevoked: false,
    }),
    userReceived(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id && user.version > state.user.version) {
        state.user = user;
      }
    },
    /** Every slice that holds a `seq` or a `version` of the server resets it on this action. */
    epochChanged(state) {
      if (state.user) {
        state.user.version = 0;
      }
    },
    sessionRevoked(state) {
      state.wasRevoked = true;
    },
    /** Every slice that holds a user's data resets on this action. */
    accountDataCleared: () => initialState,
  },
});

export const {
  ownerSet,
  sessionStarted,
  userReceived,
  epochChanged,
  sessionRevoked,
  accountDataCleared,
} = sessionSlice.actions;

export function selectSessionStatus({ session }: { session: SessionState }): SessionStatus {
  if (!session.isActive || !session.user) {
    return 'signedOut';
  }
  return session.user.phone && session.user.displayName ? 'signedIn' : 'onboarding';
}
