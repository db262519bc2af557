import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The state of this device's connection and storage. None of it is stored. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isNetworkOnline: true,
    isSocketConnected: false,
    /** Whether the app has been disconnected for longer than the grace period. */
    isOffline: false,
    /** The storage keys whose last read or write failed. */
    failedStorageKeys: [] as string[],
  },
  reducers: {
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isNetworkOnline = isOnline;
    },
    socketChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isSocketConnected = isConnected;
    },
    offlineStatusChanged(state, { payload: isOffline }: PayloadAction<boolean>) {
      state.isOffline = isOffline;
    },
    storageAccessed(state, { payload }: PayloadAction<{ key: string; hasFailed: boolean }>) {
      const { key, hasFailed } = payload;
      if (state.failedStorageKeys.includes(key) !== hasFailed) {
        const otherKeys = state.failedStorageKeys.filter(other => other !== key);
        state.failedStorageKeys = hasFailed ? [...otherKeys, key] : otherKeys;
      }
    },
  },
});

export const { networkChanged, socketChanged, offlineStatusChanged, storageAccessed } =
  deviceSlice.actions;
