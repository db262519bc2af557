import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { outboxSlice } from '../outbox/outboxSlice';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(
  deviceSlice,
  draftsSlice,
  outboxSlice,
  preferencesSlice,
  sessionSlice
);

export function createStore() {
  return configureStore({ reducer });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
