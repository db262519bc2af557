import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { outboxSlice } from '../outbox/outboxSlice';
import { pushSlice } from '../push/pushSlice';
import { transfersSlice } from '../transfers/transfersSlice';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const reducer = combineSlices(
  deviceSlice,
  draftsSlice,
  outboxSlice,
  preferencesSlice,
  pushSlice,
  sessionSlice,
  transfersSlice
);

export function createStore() {
  return configureStore({ reducer });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
