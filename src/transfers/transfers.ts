import type { Api } from '../api/api';
import type { PickedFile } from '../native/mediaPicker';
import type { MessageOptions } from '../outbox/entries';
import { queueMessage } from '../outbox/outboxSlice';
import type { EngineDependencies } from '../session/engine';
import { createMediaCache } from './mediaCache';
import { startStagingArea } from './stagingArea';
import { createTransferClient } from './transferClient';
import { createUploader } from './uploader';

export interface FileMessage extends MessageOptions {
  destinations: { roomId: string; clientMessageId: string }[];
  files: PickedFile[];
  text: string;
}

export type Transfers = ReturnType<typeof startTransfers>;

/** Wires together one session's uploads and downloads. */
export function startTransfers(dependencies: EngineDependencies, api: Api, token: string) {
  const { nativeModules, serverUrl, store, persistence } = dependencies;
  const client = createTransferClient({ files: nativeModules.files, serverUrl, token });
  const mediaCache = createMediaCache(nativeModules.files, client, store);
  const stagingArea = startStagingArea(nativeModules.files, store);
  const uploader = createUploader({ api, client, mediaCache, store });

  return {
    mediaCache,
    stagingArea,
    uploader,

    /** Queues one message per destination. They share one staged copy of `files`. */
    queueFiles: ({ destinations, files, text, ...options }: FileMessage) =>
      stagingArea.withStagedFiles(files, async stagedFiles => {
        for (const { roomId, clientMessageId: id } of destinations) {
          if (!store.getState().outbox.some(entry => entry.id === id)) {
            store.dispatch(queueMessage(roomId, text, { ...options, id, files: stagedFiles }));
          }
        }
        await persistence.flushOutbox();
      }),

    /** Uploads `photo` now, and calls `send` with its attachment id, or with '' for null. */
    sendWithPhoto: <Result>(
      photo: PickedFile | null,
      send: (attachmentId: string) => Promise<Result>
    ) =>
      stagingArea.withStagedFiles(photo ? [photo] : [], stagedFiles =>
        uploader.sendWithFiles(stagedFiles, undefined, ({ attachmentIds }) =>
          send(attachmentIds?.[0] ?? '')
        )
      ),

    stop() {
      stagingArea.stop();
      client.close();
    },
  };
}
