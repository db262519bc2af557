import { useEffect } from 'react';
import { useForm, useWatch, type DefaultValues, type FieldValues } from 'react-hook-form';

import { useCloseScreen } from '../components/useCloseScreen';
import { useFormSubmit } from '../components/useFormSubmit';
import type { PickedFile } from '../native/mediaPicker';
import type { QueuedMessage } from '../outbox/entries';
import { useOutbox } from '../outbox/useOutbox';
import { useServices } from '../state/ServicesContext';
import { formDraftChanged, formDraftCleared } from './formDraftsSlice';
import { useDraftFiles } from './useDraftFiles';

interface DraftFormOptions<Values> {
  draftKey: string;
  emptyValues: Values;
  maxFileCount: number;
  /** An outbox entry that the form corrects. It stays in the outbox until the form is submitted. */
  refusedCard?: QueuedMessage;
  onSubmit: (values: Values, files: PickedFile[]) => Promise<void>;
}

function getCardValues({ handover, approval }: QueuedMessage) {
  if (handover) {
    const { title, details, assigneeId, dueAt = '' } = handover;
    return { title, details, assigneeId, dueAt };
  }
  return (
    approval && {
      subject: approval.subject,
      description: approval.description,
      approverIds: approval.approverIds,
    }
  );
}

/** A form whose values and files are stored until it is submitted, which closes its screen. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  emptyValues,
  maxFileCount,
  refusedCard,
  onSubmit,
}: DraftFormOptions<Values>) {
  const closeScreen = useCloseScreen();
  const { store } = useServices();
  const { discardEntry } = useOutbox();
  const key = refusedCard?.id ?? draftKey;
  const draftFiles = useDraftFiles(key, maxFileCount, refusedCard?.files);
  const form = useForm<Values>({
    defaultValues: {
      ...emptyValues,
      ...(refusedCard && getCardValues(refusedCard)),
      ...store.getState().formDrafts[key]?.values,
    } as DefaultValues<Values>,
  });

  const hasValues = useWatch({
    control: form.control,
    compute: values => JSON.stringify(values) !== JSON.stringify(emptyValues),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The store freezes what it receives, and the form mutates its own values.
        callback: ({ values }) =>
          store.dispatch(
            formDraftChanged({ key, values: JSON.parse(JSON.stringify(values)) as Values })
          ),
      }),
    [form, store, key]
  );

  function clearDraft() {
    draftFiles.files.forEach(draftFiles.removeFile);
    form.reset(emptyValues);
    store.dispatch(formDraftCleared(key));
  }

  const submission = useFormSubmit(form, async values => {
    await onSubmit(values, await draftFiles.getPickedFiles());
    if (refusedCard) discardEntry(refusedCard.id);
    closeScreen();
    clearDraft();
  });
  return {
    control: form.control,
    draftFiles,
    state: {
      ...submission,
      isAddingFiles: draftFiles.isAdding,
      hasContent: hasValues || draftFiles.files.length > 0,
      clearDraft,
    },
  };
}
