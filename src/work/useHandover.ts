import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Handover } from '../api/types';
import type { PickedFile } from '../native/mediaPicker';
import type { QueuedHandoverStep } from '../outbox/entries';
import { useAppSelector } from '../state/hooks';
import { useEngineMutation, type Mutation } from '../state/useMutations';
import { useCurrentUser } from '../state/useSession';
import { applyQueuedSteps, isUnsent } from './handovers';
import {
  createHandoverEntry,
  createStepEntry,
  type HandoverFields,
  type StepFields,
} from './workEntries';

interface HandoverView {
  /** With `queuedSteps` applied. */
  handover: Handover;
  queuedSteps: QueuedHandoverStep[];
  refusedSteps: QueuedHandoverStep[];
}

/** Combines the server's handover with the user's steps in the outbox. */
export function useHandover(messageId: string, serverHandover: Handover): HandoverView {
  const userId = useCurrentUser().id;
  const entries = useAppSelector(
    state =>
      state.outbox
        .filter(entry => entry.kind === 'handoverStep')
        .filter(entry => entry.messageId === messageId),
    shallowEqual
  );
  return useMemo(
    () => ({
      handover: applyQueuedSteps(serverHandover, entries, userId),
      queuedSteps: entries.filter(entry => isUnsent(entry, serverHandover)),
      refusedSteps: entries.filter(entry => entry.errorCode),
    }),
    [serverHandover, entries, userId]
  );
}

/** Queues a handover, also offline. */
export function useSendHandover(
  roomId: string
): Mutation<HandoverFields & { photos: PickedFile[] }, void> {
  const userId = useCurrentUser().id;
  return useEngineMutation(({ transfers }, { photos, ...fields }) =>
    transfers.queueEntry(createHandoverEntry(roomId, userId, fields), photos)
  );
}

/** Queues a step with the current time, also offline. */
export function useAddHandoverStep(): Mutation<StepFields & { photos?: PickedFile[] }, void> {
  return useEngineMutation(({ transfers }, { photos, ...fields }) =>
    transfers.queueEntry(createStepEntry(fields), photos)
  );
}
