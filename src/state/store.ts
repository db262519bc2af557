import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { callSlice } from '../calls/callSlice';
import { formDraftsSlice } from '../cards/formDraftsSlice';
import { outboxSlice } from '../outbox/outboxSlice';
import { pushSlice } from '../push/pushSlice';
import { activitySlice } from '../rooms/activitySlice';
import { unreadMarkersSlice } from '../summary/unreadMarkersSlice';
import { transfersSlice } from '../transfers/transfersSlice';
import { deviceSlice } from './deviceSlice';
import { draftsSlice } from './draftsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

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
