import {
  FileError,
  type TransferRequest,
  type TransferResponse,
  type UploadRequest,
} from './files';

/** Long enough for a slow link to drain the socket buffer, which reports no progress. */
export const STALL_TIMEOUT_MS = 180_000;

/** React Native's FormData takes a reference to a file on disk where a browser's takes a Blob. */
type FilePart = Blob | { uri: string; name: string; type: string };

interface XhrOptions {
  responseType: 'text' | 'blob';
  /** Makes the request a POST, whose upload is the progress that is reported. */
  body?: FormData;
}

/** Resolves the completed request. It uses XMLHttpRequest because `fetch` reports no progress. */
export function sendXhrTransfer(
  { url, headers, signal, onProgress }: TransferRequest,
  { responseType, body }: XhrOptions
): Promise<XMLHttpRequest> {
  const xhr = new XMLHttpRequest();
  const abortRequest = () => xhr.abort();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  }

  return new Promise<XMLHttpRequest>((resolve, reject) => {
    const rejectTransfer = () => reject(createTransferError(url, signal));
    if (signal?.aborted) {
      return rejectTransfer();
    }
    xhr.open(body ? 'POST' : 'GET', url);
    xhr.responseType = responseType;
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    (body ? xhr.upload : xhr).onprogress = ({ loaded, total }) => {
      restartStallTimer();
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    xhr.onload = () => resolve(xhr);
    xhr.onerror = xhr.ontimeout = xhr.onabort = rejectTransfer;
    signal?.addEventListener('abort', abortRequest);
    restartStallTimer();
    xhr.send(body);
  }).finally(() => {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  });
}

/** Returns the error of a transfer that ended without a response. */
export function createTransferError(url: string, signal?: AbortSignal, cause?: unknown): FileError {
  const code = signal?.aborted ? 'cancelled' : 'network';
  return new FileError(code, `transfer of ${url} ended without a response: ${code}`, { cause });
}

/** Uploads `file`, with the multipart parts in the order that the server requires. */
export async function uploadWithXhr(
  request: UploadRequest,
  file: FilePart
): Promise<TransferResponse> {
  const body = new FormData();
  body.append('sha256', request.fields.sha256);
  body.append('name', request.fields.name);
  body.append('file', file as Blob);
  const xhr = await sendXhrTransfer(request, { responseType: 'text', body });
  return { status: xhr.status, body: xhr.responseText };
}
