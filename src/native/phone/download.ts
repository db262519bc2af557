import {
  downloadFile,
  moveFile,
  stopDownload,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { TransferRequest, TransferResponse } from '../files';
import { createTransferError } from '../xhrTransfer';
import {
  getAbsolutePath,
  isStorageFullError,
  removeIfPresent,
  replaceFile,
  throwFileError,
} from './fileSystem';

const CONNECTION_TIMEOUT_MS = 30_000;
const READ_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

/** Writes the response to `toFile` and resolves its status. */
function runDownloadJob({ url, headers, signal, onProgress }: TransferRequest, toFile: string) {
  return new Promise<number>((resolve, reject) => {
    if (signal?.aborted) {
      return reject();
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten, contentLength }) {
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
      // iOS never settles the promise of an interrupted download that it could resume.
      resumable: reject,
    });
    // Android notices a stop only when more data arrives, so cancellation does not wait for it.
    function cancelJob() {
      stopDownload(jobId);
      reject();
    }
    signal?.addEventListener('abort', cancelJob);
    void promise
      .then(({ statusCode }) => resolve(statusCode), reject)
      .then(() => signal?.removeEventListener('abort', cancelJob));
  });
}

export async function download(request: TransferRequest): Promise<TransferResponse> {
  const partialPath = `${TemporaryDirectoryPath}/${createUuid()}.partial`;
  try {
    const status = await runDownloadJob(request, partialPath).catch(cause => {
      if (cause && isStorageFullError(cause)) {
        throwFileError(cause);
      }
      throw createTransferError(request.url, request.signal, cause);
    });
    if (status === 200) {
      await replaceFile(getAbsolutePath(request.path), target => moveFile(partialPath, target));
    }
    return { status, body: '' };
  } finally {
    await removeIfPresent(partialPath);
  }
}
