import { v4 as createUuid } from 'uuid';

import type { FileMessage } from '../session/transfers';
import { useEngineMutation, type Mutation } from '../state/useMutations';

type SendFilesInput = Omit<FileMessage, 'destinations'> & { roomIds: string[] };

/** Queues one message per room, also offline. It resolves once the files are staged. */
export function useSendFiles(): Mutation<SendFilesInput, void> {
  return useEngineMutation(({ transfers }, { roomIds, ...message }) => {
    const destinations = roomIds.map(roomId => ({ roomId, clientMessageId: createUuid() }));
    return transfers.queueFiles({ ...message, destinations });
  });
}
