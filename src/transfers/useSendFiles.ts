import { v4 as createUuid } from 'uuid';

import { useEngineMutation, type Mutation } from '../state/useMutations';
import type { FileMessage } from './transfers';

type SendFilesInput = Omit<FileMessage, 'destinations'> & { roomIds: string[] };

/** Queues one message per room, also offline. It resolves once the files are staged. */
export function useSendFiles(): Mutation<SendFilesInput, void> {
  return useEngineMutation(({ transfers }, { roomIds, ...message }) => {
    const destinations = roomIds.map(roomId => ({ roomId, clientMessageId: createUuid() }));
    return transfers.queueFiles({ ...message, destinations });
  });
}
