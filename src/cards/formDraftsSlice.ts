import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { accountDataCleared } from '../state/sessionSlice';
import type { StagedFile } from '../transfers/stagedFile';

export interface FormDraft {
  values?: object;
  files?: StagedFile[];
  /** Whether the camera is open, during which Android can end the process. */
  isCapturing?: boolean;
  /** The checklist item for which the camera is open. */
  capturedItemId?: string;
}

/** The unsent content of each form, by a key that names the form and its room or message. */
type FormDrafts = Record<string, FormDraft>;

export const formDraftsSlice = createSlice({
  name: 'formDrafts',
  initialState: {} as FormDrafts,
  reducers: {
    formDraftsRestored: (_drafts, action: PayloadAction<FormDrafts>) => action.payload,
    formDraftChanged(drafts, { payload }: PayloadAction<{ key: string } & FormDraft>) {
      const { key, ...changes } = payload;
      drafts[key] = { ...drafts[key], ...changes };
    },
    formDraftCleared(drafts, { payload: key }: PayloadAction<string>) {
      delete drafts[key];
    },
  },
  extraReducers: builder => builder.addCase(accountDataCleared, () => ({})),
});

export const { formDraftsRestored, formDraftChanged, formDraftCleared } = formDraftsSlice.actions;
