import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountDataCleared } from './sessionSlice';

/** The composer's text by room id. */
type Drafts = Record<string, string>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftsRestored: (_drafts, action: PayloadAction<Drafts>) => action.payload,
    draftChanged(drafts, { payload }: PayloadAction<{ roomId: string; text: string }>) {
      if (payload.text) {
        drafts[payload.roomId] = payload.text;
      } else {
        delete drafts[payload.roomId];
      }
    },
  },
  extraReducers: builder => builder.addCase(accountDataCleared, () => ({})),
});

export const { draftsRestored, draftChanged } = draftsSlice.actions;
