import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { callSlice } from '../calls/callSlice';
import { formDraftsSlice } from '../cards/formDraftsSlice';
import { outboxSlice } from '../outbox/outboxSlice';
import { pushSlice } from '../push/pushSlice';
import { activitySlice } from '../realtime/activitySlice';
import { deviceSlice } from '../state/deviceSlice';
import { draftsSlice } from '../state/draftsSlice';
import { preferencesSlice } from '../state/preferencesSlice';
import { sessionSlice } from '../state/sessionSlice';
import { unreadMarkersSlice } from '../summary/unreadMarkersSlice';
import { transfersSlice } from '../transfers/transfersSlice';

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
