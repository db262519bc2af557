import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReadMarker } from '../api/types';
import { accountDataCleared, epochChanged } from '../state/sessionSlice';

/** What the other members are doing, by room id. It is in no change log, and is not stored. */
interface ActivityState {
  readMarkers: Record<string, Record<string, ReadMarker>>;
  typingUserIds: Record<string, string[]>;
}

type MarkersAction = PayloadAction<{ roomId: string; markers: ReadMarker[] }>;
type TypingAction = PayloadAction<{ roomId: string; userId: string }>;

const initialState: ActivityState = { readMarkers: {}, typingUserIds: {} };

/** Indexes `markers` by user, and keeps the higher `seq` of a user who is in `knownMarkers`. */
function indexMarkers(markers: ReadMarker[], knownMarkers: Record<string, ReadMarker> = {}) {
  return Object.fromEntries(
    markers.map(marker => [
      marker.userId,
      { ...marker, seq: Math.max(marker.seq, knownMarkers[marker.userId]?.seq ?? 0) },
    ])
  );
}

export const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    readMarkersFetched({ readMarkers }, { payload: { roomId, markers } }: MarkersAction) {
      readMarkers[roomId] = indexMarkers(markers, readMarkers[roomId]);
    },
    readMarkersMoved({ readMarkers }, { payload: { roomId, markers } }: MarkersAction) {
      readMarkers[roomId] = {
        ...readMarkers[roomId],
        ...indexMarkers(markers, readMarkers[roomId]),
      };
    },
    typingStarted({ typingUserIds }, { payload: { roomId, userId } }: TypingAction) {
      typingUserIds[roomId] = [...(typingUserIds[roomId] ?? []), userId];
    },
    typingEnded({ typingUserIds }, { payload: { roomId, userId } }: TypingAction) {
      typingUserIds[roomId] = typingUserIds[roomId]?.filter(id => id !== userId) ?? [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountDataCleared, () => initialState)
      .addCase(epochChanged, () => initialState),
});

export const { readMarkersFetched, readMarkersMoved, typingStarted, typingEnded } =
  activitySlice.actions;
