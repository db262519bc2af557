import { v4 as createUuid } from 'uuid';

import type { MessagePreview, Voice } from '../api/types';
import type { LocalFile } from '../native/mediaPicker';
import { useEngineMutation, type Mutation } from '../state/useMutations';

interface SendVoiceInput {
  recording: LocalFile;
  voice: Voice;
  replyTo?: MessagePreview;
}

/** Queues a voice message, also offline. It resolves once the recording is staged. */
export function useSendVoice(roomId: string): Mutation<SendVoiceInput, void> {
  return useEngineMutation(
    ({ transfers }, { recording: { uri, name, mime, bytes }, voice, replyTo }) =>
      transfers.queueFiles({
        destinations: [{ roomId, clientMessageId: createUuid() }],
        files: [{ uri, name, mime, bytes, kind: 'file' }],
        text: '',
        voice,
        replyTo,
      })
  );
}
