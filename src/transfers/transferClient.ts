import { ApiError, createResponseError } from '../api/errors';
import type { Attachment, Schemas } from '../api/types';
import {
  FileError,
  type FilePath,
  type Files,
  type TransferRequest,
  type TransferResponse,
} from '../native/files';
import type { StagedContent } from './stagedFile';

/** Socket buffers accept data long before a slow connection delivers it, hence two minutes. */
export const STALL_TIMEOUT_MS = 120_000;

interface TransferClientOptions {
  files: Files;
  serverUrl: string;
  token: string;
}

interface TransferOptions {
  /** Receives a fraction from 0 to 1, at most once per percent. */
  onProgress(fraction: number): void;
  signal?: AbortSignal;
}

export type TransferClient = ReturnType<typeof createTransferClient>;

/** Converts a failure of `Files`. An interrupted transfer can be repeated, unlike a disk failure. */
export function convertFileError(cause: unknown): ApiError {
  if (cause instanceof ApiError) {
    return cause;
  }
  const isInterrupted = cause instanceof FileError && ['network', 'cancelled'].includes(cause.code);
  const code = isInterrupted ? 'network_unavailable' : 'device_storage_failed';
  return new ApiError({ code, message: `a file operation failed: ${String(cause)}`, cause });
}

function parseBody<Body>({ body }: TransferResponse): Body | undefined {
  try {
    return JSON.parse(body) as Body;
  } catch {
    return undefined;
  }
}

/** Moves attachments between the disk and the server, without loading them into memory. */
export function createTransferClient({ files, serverUrl, token }: TransferClientOptions) {
  const headers = { Authorization: `Bearer ${token}` };
  const pendingControllers = new Set<AbortController>();
  let isClosed = false;

  async function runTransfer(
    { onProgress, signal }: TransferOptions,
    start: (request: Omit<TransferRequest, 'url' | 'path'>) => Promise<TransferResponse>
  ) {
    if (isClosed || signal?.aborted) {
      throw convertFileError(new FileError('cancelled', 'the transfer was cancelled'));
    }
    const controller = new AbortController();
    const abort = () => controller.abort();
    let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
    let reportedPercent = 0;

    function handleProgress(fraction: number) {
      if (!pendingControllers.has(controller)) {
        return;
      }
      clearTimeout(stallTimer);
      stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
      const percent = Math.floor(fraction * 100);
      if (percent > reportedPercent) {
        reportedPercent = percent;
        onProgress(percent / 100);
      }
    }

    pendingControllers.add(controller);
    signal?.addEventListener('abort', abort);
    try {
      return await start({ headers, signal: controller.signal, onProgress: handleProgress });
    } catch (cause) {
      throw convertFileError(cause);
    } finally {
      clearTimeout(stallTimer);
      pendingControllers.delete(controller);
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    async upload(
      { path, sha256, name }: StagedContent,
      options: TransferOptions
    ): Promise<Attachment> {
      const response = await runTransfer(options, request =>
        files.upload({
          ...request,
          url: `${serverUrl}/attachments`,
          path,
          fields: { sha256, name },
        })
      );
      const attachment = response.status === 200 ? parseBody<Attachment>(response) : undefined;
      if (attachment) {
        return attachment;
      }
      const body = parseBody<Schemas['Error']>(response);
      // Without its 5xx status the error is not retried, which would repeat the whole upload.
      throw body?.code === 'storage_full'
        ? new ApiError(body)
        : createResponseError(response.status, body);
    },

    async download(
      source: { id: string; variant?: string },
      path: FilePath,
      options: TransferOptions
    ) {
      const query = source.variant ? `?variant=${source.variant}` : '';
      const url = `${serverUrl}/attachments/${encodeURIComponent(source.id)}${query}`;
      const { status } = await runTransfer(options, request =>
        files.download({ ...request, url, path })
      );
      if (status !== 200) {
        const code = status === 404 ? 'attachment_not_found' : 'internal_error';
        throw new ApiError({ code, message: `GET ${url} returned status ${status}`, status });
      }
    },

    /** Fails every pending and later transfer. */
    close() {
      isClosed = true;
      pendingControllers.forEach(controller => controller.abort());
    },
  };
}
