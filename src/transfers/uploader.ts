import type { Api } from '../api/api';
import { ApiError, getErrorCode } from '../api/errors';
import type { Schemas } from '../api/types';
import type { AppStore } from '../services/store';
import type { MediaCache } from './mediaCache';
import type { StagedContent, StagedFile } from './stagedFile';
import type { TransferClient } from './transferClient';
import { transferEnded, transferProgressed } from './transfersSlice';

/** The request fields that reference uploaded files. Both are absent without files. */
export type AttachmentFields = Pick<
  Schemas['SendMessageRequest'],
  'attachmentIds' | 'attachmentOptions'
>;

interface UploaderOptions {
  api: Api;
  client: TransferClient;
  mediaCache: MediaCache;
  store: AppStore;
}

interface Attempt {
  signal: AbortSignal | undefined;
  isHashLookupSkipped: boolean;
}

export type Uploader = ReturnType<typeof createUploader>;

export function createUploader({ api, client, mediaCache, store }: UploaderOptions) {
  const pendingUploads = new Map<string, Promise<string>>();

  async function transferContent(content: StagedContent, { signal, isHashLookupSkipped }: Attempt) {
    const { path: key, sha256, name } = content;
    const onProgress = (fraction: number) =>
      void store.dispatch(transferProgressed({ key, fraction }));
    try {
      const existing = isHashLookupSkipped
        ? undefined
        : await api.attachments.findByHash(sha256, name);
      const { id } = existing ?? (await client.upload(content, { onProgress, signal }));
      onProgress(1);
      // Without the copy, the attachment is downloaded like any other.
      await mediaCache.addUpload(id, content).catch(() => undefined);
      return id;
    } catch (error) {
      store.dispatch(transferEnded(key));
      throw error;
    }
  }

  /** Waits for any upload of the same content, after which the hash alone is enough. */
  async function uploadContent(content: StagedContent, attempt: Attempt): Promise<string> {
    const { sha256 } = content;
    while (pendingUploads.has(sha256)) {
      await Promise.allSettled([pendingUploads.get(sha256)]);
    }
    const upload = transferContent(content, attempt).finally(() => pendingUploads.delete(sha256));
    pendingUploads.set(sha256, upload);
    return upload;
  }

  async function uploadFiles(files: StagedFile[], attempt: Attempt): Promise<AttachmentFields> {
    const attachmentIds: string[] = [];
    const attachmentOptions: Schemas['AttachmentOptions'][] = [];
    for (const file of files) {
      const posterId = file.poster && (await uploadContent(file.poster, attempt));
      attachmentIds.push(await uploadContent(file, attempt));
      attachmentOptions.push({ name: file.name, posterId, asFile: file.kind === 'file' });
    }
    if (attempt.signal?.aborted) {
      throw new ApiError({ code: 'network_unavailable', message: 'the send was cancelled' });
    }
    return files.length > 0 ? { attachmentIds, attachmentOptions } : {};
  }

  return {
    /** Uploads `files`, then runs the request that references them. Repeats both once on expiry. */
    async sendWithFiles<Result>(
      files: StagedFile[],
      signal: AbortSignal | undefined,
      send: (fields: AttachmentFields) => Promise<Result>
    ): Promise<Result> {
      try {
        return await send(await uploadFiles(files, { signal, isHashLookupSkipped: false }));
      } catch (error) {
        if (getErrorCode(error) !== 'attachment_expired') {
          throw error;
        }
        return send(await uploadFiles(files, { signal, isHashLookupSkipped: true }));
      }
    },
  };
}
