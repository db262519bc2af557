import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationTarget } from '../native/notifications';
import type { PermissionStatus } from '../native/permissions';
import { accountDataCleared } from '../state/sessionSlice';

const RECEIVED_ID_COUNT = 200;

/** The part of the state that outlives the process. */
interface PushHistory {
  receivedIds: string[];
  hasRequestedPermission: boolean;
}

interface PushState {
  history: PushHistory;
  permissionStatus?: PermissionStatus;
  /** The room whose screen has the focus. */
  openRoomId?: string;
  /** The tapped notification, until navigation takes it. */
  tappedTarget?: NotificationTarget;
}

const initialState: PushState = { history: { receivedIds: [], hasRequestedPermission: false } };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushHistoryRestored(state, { payload: history }: PayloadAction<PushHistory>) {
      state.history = history;
    },
    notificationReceived({ history }, { payload: id }: PayloadAction<string>) {
      history.receivedIds = [...history.receivedIds, id].slice(-RECEIVED_ID_COUNT);
    },
    permissionRequested({ history }) {
      history.hasRequestedPermission = true;
    },
    permissionChecked(state, { payload: status }: PayloadAction<PermissionStatus>) {
      // Android reports `blocked` only as the result of a request.
      if (status !== 'denied' || state.permissionStatus !== 'blocked') {
        state.permissionStatus = status;
      }
    },
    roomOpened(state, { payload: roomId }: PayloadAction<string>) {
      state.openRoomId = roomId;
    },
    roomClosed(state, { payload: roomId }: PayloadAction<string>) {
      if (state.openRoomId === roomId) {
        state.openRoomId = undefined;
      }
    },
    tappedTargetChanged(state, { payload }: PayloadAction<NotificationTarget | undefined>) {
      state.tappedTarget = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountDataCleared, ({ permissionStatus }) => ({
      ...initialState,
      permissionStatus,
    })),
});

export const {
  pushHistoryRestored,
  notificationReceived,
  permissionRequested,
  permissionChecked,
  roomOpened,
  roomClosed,
  tappedTargetChanged,
} = pushSlice.actions;
