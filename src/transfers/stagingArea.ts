import { v4 as createUuid } from 'uuid';

import { ApiError } from '../api/errors';
import type { FilePath, Files } from '../native/files';
import type { PickedFile } from '../native/mediaPicker';
import type { AppStore, RootState } from '../services/store';
import { coalesceRuns } from '../state/coalesce';
import { assertWithinLimits } from './fileLimits';
import { getExtension, type StagedContent, type StagedFile } from './stagedFile';
import { convertFileError } from './transferClient';
import { transferEnded } from './transfersSlice';

const PATH_PREFIX = 'staging/upload-';

function selectQueuedPaths({ outbox }: RootState): FilePath[] {
  return outbox
    .flatMap(entry => entry.files ?? [])
    .flatMap(({ path, poster }) => (poster ? [path, poster.path] : [path]));
}

/** Keeps each file to upload on disk for as long as an outbox entry or a running call needs it. */
export function startStagingArea(files: Files, store: AppStore) {
  const heldPaths = new Set<FilePath>();
  let isStopped = false;

  const removeUnusedFiles = coalesceRuns(async () => {
    const stagedFiles = await files.list('staging');
    const state = store.getState();
    // An outbox that could not be read or written can list files that this one does not.
    if (isStopped || state.device.failedStorageKeys.includes('outbox')) {
      return;
    }
    const usedPaths = [...heldPaths, ...selectQueuedPaths(state)];
    for (const { path } of stagedFiles) {
      // The prefix test also keeps a copy in progress, whose name extends that of its source.
      if (path.startsWith(PATH_PREFIX) && !usedPaths.some(usedPath => path.startsWith(usedPath))) {
        await files.remove(path);
        store.dispatch(transferEnded(path));
      }
    }
  });

  function scheduleCleanup() {
    removeUnusedFiles().catch((error: unknown) =>
      console.warn('staged files were not removed', error)
    );
  }

  async function stageFiles(pickedFiles: PickedFile[], paths: FilePath[]): Promise<StagedFile[]> {
    async function stageContent(uri: string, name: string): Promise<StagedContent> {
      const path: FilePath = `${PATH_PREFIX}${createUuid()}${getExtension(name)}`;
      paths.push(path);
      heldPaths.add(path);
      await files.stage(uri, path);
      return { path, name, sha256: await files.computeSha256(path) };
    }

    const stagedFiles: StagedFile[] = [];
    for (const { uri, posterUri, ...details } of pickedFiles) {
      const poster = posterUri ? await stageContent(posterUri, 'poster.jpg') : undefined;
      stagedFiles.push({ ...details, ...(await stageContent(uri, details.name)), poster });
    }
    return stagedFiles;
  }

  let queuedPathCount = selectQueuedPaths(store.getState()).length;
  const unsubscribe = store.subscribe(() => {
    const previousCount = queuedPathCount;
    queuedPathCount = selectQueuedPaths(store.getState()).length;
    if (queuedPathCount < previousCount) {
      scheduleCleanup();
    }
  });
  scheduleCleanup();

  return {
    /**
     * Checks the limits, stages `pickedFiles` and calls `consume`. The copies are removed afterwards,
     * except those that an outbox entry lists.
     */
    async withStagedFiles<Result>(
      pickedFiles: PickedFile[],
      consume: (stagedFiles: StagedFile[]) => Promise<Result>
    ): Promise<Result> {
      assertWithinLimits(pickedFiles);
      const paths: FilePath[] = [];
      try {
        const stagedFiles = await stageFiles(pickedFiles, paths).catch((cause: unknown) => {
          throw convertFileError(cause);
        });
        if (isStopped) {
          throw new ApiError({ code: 'unauthorized', message: 'the session ended during staging' });
        }
        return await consume(stagedFiles);
      } finally {
        paths.forEach(path => heldPaths.delete(path));
        scheduleCleanup();
      }
    },
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
