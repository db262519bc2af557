import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mention, MessagePreview } from '../api/types';
import { accountDataCleared } from './sessionSlice';

export interface Draft {
  text: string;
  mentions: Mention[];
  replyTo?: MessagePreview;
  important?: boolean;
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  mentions: [],
  replyTo: undefined,
  important: undefined,
};

/** The composer's content by room id. */
type Drafts = Record<string, Draft>;

/** Every slice that holds a quote drops it on this action, whose payload is the message's id. */
export const quotedMessageDeleted = createAction<string>('quotedMessageDeleted');

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftsRestored: (_drafts, action: PayloadAction<Drafts>) => action.payload,
    draftChanged(drafts, { payload }: PayloadAction<{ roomId: string } & Partial<Draft>>) {
      const { roomId, ...changes } = payload;
      const draft = { ...(drafts[roomId] ?? EMPTY_DRAFT), ...changes };
      if (draft.text || draft.replyTo || draft.important) {
        drafts[roomId] = draft;
      } else {
        delete drafts[roomId];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountDataCleared, () => ({}))
      .addCase(quotedMessageDeleted, (drafts, { payload: messageId }) => {
        Object.values(drafts)
          .filter(draft => draft.replyTo?.id === messageId)
          .forEach(draft => delete draft.replyTo);
      }),
});

export const { draftsRestored, draftChanged } = draftsSlice.actions;
