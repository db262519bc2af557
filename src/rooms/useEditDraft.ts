import { useCallback, useMemo } from 'react';

import type { Message } from '../api/types';
import { createMessagePreview } from '../cache/messagePreview';
import { queueEdit } from '../outbox/outboxSlice';
import { draftChanged, type EditDraft } from '../state/draftsSlice';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';

type EditContent = Pick<EditDraft, 'text' | 'mentions'>;

/** Returns the edit in progress in the room's composer, which is kept beside the ordinary draft. */
export function useEditDraft(
  roomId: string
): [edit: EditDraft | undefined, updateEdit: (changes: Partial<EditContent>) => void] {
  const { store } = useServices();
  const updateEdit = useCallback(
    (changes: Partial<EditContent>) => {
      const edit = store.getState().drafts[roomId]?.edit;
      if (edit) {
        store.dispatch(draftChanged({ roomId, edit: { ...edit, ...changes } }));
      }
    },
    [store, roomId]
  );
  return [useAppSelector(state => state.drafts[roomId]?.edit), updateEdit];
}

export function useEditActions(roomId: string) {
  const { store } = useServices();
  return useMemo(() => {
    const setEdit = (edit: EditDraft | undefined): void =>
      void store.dispatch(draftChanged({ roomId, edit }));
    return {
      startEdit(message: Message) {
        const { text = '', mentions = [] } = message;
        setEdit({ original: createMessagePreview(message), text, mentions });
      },
      cancelEdit: () => setEdit(undefined),
      /** Ends the edit, and queues it unless `text` is unchanged. */
      saveEdit({ text, mentions }: EditContent) {
        const original = store.getState().drafts[roomId]?.edit?.original;
        if (original && text !== original.text) {
          store.dispatch(queueEdit({ roomId, messageId: original.id, text, mentions }));
        }
        setEdit(undefined);
      },
    };
  }, [store, roomId]);
}
