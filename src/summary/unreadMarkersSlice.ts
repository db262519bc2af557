import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UnreadMarker } from '../messages/timelineRows';
import { epochChanged } from '../state/sessionSlice';

const initialState: Partial<Record<string, UnreadMarker>> = {};

/** By room ID, what was unread when the room was last opened. It is not stored. */
export const unreadMarkersSlice = createSlice({
  name: 'unreadMarkers',
  initialState,
  reducers: {
    roomOpened(state, { payload }: PayloadAction<{ roomId: string; marker: UnreadMarker }>) {
      state[payload.roomId] = payload.marker;
    },
  },
  extraReducers: builder => builder.addCase(epochChanged, () => initialState),
});

export const { roomOpened } = unreadMarkersSlice.actions;
