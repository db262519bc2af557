import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { callSlice } from '../calls/callSlice';
import { outboxSlice } from '../outbox/outboxSlice';
import { pushSlice } from '../push/pushSlice';
import { activitySlice } from '../rooms/activitySlice';
import { transfersSlice } from '../transfers/transfersSlice';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { formDraftsSlice } from './formDraftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { unreadMarkersSlice } from './unreadMarkersSlice';

const reducer = combineSlices(
  activitySlice,
  callSlice,
  deviceSlice,
  draftsSlice,
  formDraftsSlice,
  outboxSlice,
  preferencesSlice,
  pushSlice,
  sessionSlice,
  transfersSlice,
  unreadMarkersSlice
);

export function createStore() {
  return configureStore({ reducer });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
