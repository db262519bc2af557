import type { Api } from '../api/api';
import type { Voice } from '../api/types';
import type { PickedFile } from '../native/mediaPicker';
import type { MessageOptions, OutboxEntry } from '../outbox/entries';
import { entryQueued, queueMessage } from '../outbox/outboxSlice';
import { createMediaCache } from '../transfers/mediaCache';
import type { StagedFile } from '../transfers/stagedFile';
import { startStagingArea } from '../transfers/stagingArea';
import { createTransferClient } from '../transfers/transferClient';
import { createUploader } from '../transfers/uploader';
import type { WorkEntry } from '../work/workEntries';
import type { EngineDependencies } from './engine';

export interface FileMessage extends MessageOptions {
  destinations: { roomId: string; clientMessageId: string }[];
  files: PickedFile[];
  text: string;
  voice?: Voice;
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

    /** Queues `entry` with staged copies of `files`, and resolves once it is stored. */
    queueEntry: (entry: WorkEntry, files: PickedFile[] = []) =>
      stagingArea.withStagedFiles(files, async stagedFiles => {
        store.dispatch(entryQueued(files.length > 0 ? { ...entry, files: stagedFiles } : entry));
        await persistence.flushOutbox();
      }),

    /** Stages all of `files`, then queues the entry that `createEntry` returns for each. */
    queueEntryPerFile: (
      files: PickedFile[],
      createEntry: (file: StagedFile, index: number) => OutboxEntry
    ) =>
      stagingArea.withStagedFiles(files, async stagedFiles => {
        stagedFiles.forEach((file, index) => store.dispatch(entryQueued(createEntry(file, index))));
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
