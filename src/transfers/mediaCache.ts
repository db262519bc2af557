import createLimiter from 'p-limit';

import { ApiError } from '../api/errors';
import type { FilePath, Files } from '../native/files';
import type { AppStore } from '../services/store';
import { createDiskCache, type CachedFile } from './diskCache';
import { getExtension, type StagedContent } from './stagedFile';
import { convertFileError, type TransferClient } from './transferClient';
import { transferEnded, transferProgressed } from './transfersSlice';

const MAX_CACHE_BYTES = 500 * 1024 * 1024;
export const THUMBNAIL_CONCURRENCY = 4;
const ORIGINAL_CONCURRENCY = 2;

export interface AttachmentSource {
  id: string;
  variant?: 'thumbnail';
  /** The local copy takes its extension from this name. */
  name?: string;
}

export function getMediaKey({ id, variant }: AttachmentSource): string {
  return `${id.replace(/[^\w-]/g, '_')}-${variant ?? 'original'}`;
}

export type MediaCache = ReturnType<typeof createMediaCache>;

/** Provides local copies of attachments. */
export function createMediaCache(files: Files, client: TransferClient, store: AppStore) {
  const diskCache = createDiskCache(files, MAX_CACHE_BYTES);
  // Separate limits, so that a long video never delays the thumbnails on screen.
  const limitThumbnails = createLimiter(THUMBNAIL_CONCURRENCY);
  const limitOriginals = createLimiter(ORIGINAL_CONCURRENCY);

  /** A cached original also serves as its thumbnail. */
  async function findFile(source: AttachmentSource): Promise<CachedFile | undefined> {
    const file = await diskCache.findFile(getMediaKey(source));
    return file ?? diskCache.findFile(getMediaKey({ id: source.id }));
  }

  async function downloadFile(source: AttachmentSource, isShown: () => boolean) {
    const key = getMediaKey(source);
    const onProgress = (fraction: number) =>
      void store.dispatch(transferProgressed({ key, fraction }));
    const limit = source.variant ? limitThumbnails : limitOriginals;
    onProgress(0);
    try {
      return await limit(() => {
        if (source.variant && !isShown()) {
          const message = `thumbnail ${source.id} left the screen before its download started`;
          throw new ApiError({ code: 'network_unavailable', message });
        }
        return diskCache.addFile(key, getExtension(source.name ?? ''), path =>
          client.download(source, path, { onProgress })
        );
      });
    } finally {
      store.dispatch(transferEnded(key));
    }
  }

  return {
    findFile,

    /** Returns the cached copy or downloads one. A waiting thumbnail is skipped unless `isShown`. */
    async loadFile(source: AttachmentSource, isShown: () => boolean): Promise<CachedFile> {
      try {
        return (await findFile(source)) ?? (await downloadFile(source, isShown));
      } catch (cause) {
        throw convertFileError(cause);
      }
    },

    /** Keeps a copy of what was just uploaded as `id`, so that it is not downloaded. */
    async addUpload(id: string, { path, name }: StagedContent) {
      if (await findFile({ id })) {
        return;
      }
      await diskCache.addFile(getMediaKey({ id }), getExtension(name), async cachePath => {
        // A copy is not atomic, and the cache cannot tell a truncated file from a complete one.
        const partialPath: FilePath = `${path}.part`;
        await files.stage(await files.getUri(path), partialPath);
        await files.move(partialPath, cachePath);
      });
    },

    async removeAttachment(id: string) {
      await diskCache.removeFile(getMediaKey({ id }));
      await diskCache.removeFile(getMediaKey({ id, variant: 'thumbnail' }));
    },
  };
}
