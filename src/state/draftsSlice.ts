import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Mention, MessagePreview } from '../api/types';
import { accountDataCleared } from './sessionSlice';

/** The new content of a sent message, while the composer edits it. */
export interface EditDraft {
  original: MessagePreview;
  text: string;
  mentions: Mention[];
}

export interface Draft {
  text: string;
  mentions: Mention[];
  replyTo?: MessagePreview;
  important?: boolean;
  /** Not in `EMPTY_DRAFT`, so clearing the unsent message keeps it. */
  edit?: EditDraft;
  /** Set while the room's camera is open, so that its photo is recovered after a restart. */
  isCapturing?: boolean;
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
      if (draft.text || draft.replyTo || draft.important || draft.edit || draft.isCapturing) {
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
        for (const draft of Object.values(drafts)) {
          if (draft.replyTo?.id === messageId) {
            delete draft.replyTo;
          }
          if (draft.edit?.original.id === messageId) {
            delete draft.edit;
          }
        }
      }),
});

export const { draftsRestored, draftChanged } = draftsSlice.actions;
