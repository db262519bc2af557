import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PickedFile } from '../native/mediaPicker';
import type { RejectedFile } from '../native/shareTarget';
import { accountDataCleared } from '../state/sessionSlice';

/** What another app shared, while the user has yet to choose its rooms. */
export interface IncomingShare {
  id: string;
  text: string;
  files: PickedFile[];
  rejectedFiles: RejectedFile[];
}

interface TransfersState {
  /** From 0 to 1, by staged path for an upload and by media key for a download. */
  progress: Record<string, number | undefined>;
  incomingShare?: IncomingShare;
}

const initialState: TransfersState = { progress: {} };

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    transferProgressed(state, { payload }: PayloadAction<{ key: string; fraction: number }>) {
      state.progress[payload.key] = payload.fraction;
    },
    transferEnded(state, { payload: key }: PayloadAction<string>) {
      delete state.progress[key];
    },
    incomingShareChanged(state, { payload: share }: PayloadAction<IncomingShare | undefined>) {
      if (state.incomingShare?.id !== share?.id) {
        state.incomingShare = share;
      }
    },
  },
  extraReducers: builder => builder.addCase(accountDataCleared, () => initialState),
});

export const { transferProgressed, transferEnded, incomingShareChanged } = transfersSlice.actions;
