/// <reference types="node" />
import { createHash } from 'node:crypto';

import {
  FileError,
  type FileInfo,
  type FilePath,
  type Files,
  type TransferRequest,
  type UploadRequest,
} from '../../src/native/files';
import type { LocalFile } from '../../src/native/mediaPicker';

const BOUNDARY = 'fake-files-boundary';

export interface FakeFiles extends Files {
  /** Carries uploads and downloads. A rejection is a network failure. */
  fetch(request: Request): Promise<Response>;
  /** Creates a temporary file, as a picker or another app does, that `stage` can copy. */
  createSource(name: string, mime: string, content: string | Uint8Array): LocalFile;
  readText(path: FilePath): string;
}

function encodeMultipart({ sha256, name }: UploadRequest['fields'], content: Buffer): Buffer {
  const partHeader = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  return Buffer.concat([
    Buffer.from(`${partHeader}"sha256"\r\n\r\n${sha256}\r\n${partHeader}"name"\r\n\r\n${name}\r\n`),
    Buffer.from(`${partHeader}"file"; filename="file"\r\n\r\n`),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** Creates an in-memory file system. */
export function createFakeFiles(): FakeFiles {
  const sources = new Map<string, Buffer>();
  const entries = new Map<FilePath, { content: Buffer; modifiedAtMs: number }>();

  function readContent(path: FilePath): Buffer {
    const entry = entries.get(path);
    if (!entry) {
      throw new FileError('not_found', `${path} does not exist`);
    }
    return entry.content;
  }

  function writeContent(path: FilePath, content: Buffer) {
    entries.set(path, { content, modifiedAtMs: Date.now() });
  }

  function listEntries(): FileInfo[] {
    return [...entries].map(([path, { content, modifiedAtMs }]) => ({
      path,
      bytes: content.length,
      modifiedAtMs,
    }));
  }

  async function sendRequest({ url, signal, onProgress }: TransferRequest, init: object) {
    const response = await new Promise<Response>((resolve, reject) => {
      const cancel = () => reject(new FileError('cancelled', `transfer of ${url} was cancelled`));
      if (signal?.aborted) {
        return cancel();
      }
      signal?.addEventListener('abort', cancel);
      onProgress?.(0.5);
      files
        .fetch(new Request(url, init))
        .then(resolve, cause => reject(new FileError('network', `${url} failed`, { cause })));
    });
    onProgress?.(1);
    return response;
  }

  const files: FakeFiles = {
    fetch: () => Promise.reject(new Error('FakeFiles.fetch is not set')),
    createSource(name, mime, content) {
      const uri = `file:///picked/${sources.size}`;
      sources.set(uri, Buffer.from(content));
      return { uri, name, mime, bytes: Buffer.byteLength(content) };
    },
    readText: path => readContent(path).toString(),
    async stage(sourceUri, path) {
      const content = sources.get(sourceUri);
      if (!content) {
        throw new FileError('not_found', `${sourceUri} was not returned by createSource or getUri`);
      }
      writeContent(path, content);
    },
    writeText: async (path, text) => writeContent(path, Buffer.from(text)),
    async move(sourcePath, destinationPath) {
      const content = readContent(sourcePath);
      entries.delete(sourcePath);
      writeContent(destinationPath, content);
    },
    getInfo: async path => listEntries().find(info => info.path === path) ?? null,
    computeSha256: async path => createHash('sha256').update(readContent(path)).digest('hex'),
    async getUri(path) {
      const uri = `file:///${path}`;
      sources.set(uri, readContent(path));
      return uri;
    },
    touch: async path => writeContent(path, readContent(path)),
    list: async directory => listEntries().filter(({ path }) => path.startsWith(`${directory}/`)),
    async remove(path) {
      entries.delete(path);
    },
    wipe: async () => entries.clear(),
    async upload(request) {
      const contentType = `multipart/form-data; boundary=${BOUNDARY}`;
      const response = await sendRequest(request, {
        method: 'POST',
        headers: { ...request.headers, 'Content-Type': contentType },
        body: encodeMultipart(request.fields, readContent(request.path)),
      });
      return { status: response.status, body: await response.text() };
    },
    async download(request) {
      const response = await sendRequest(request, { headers: request.headers });
      if (response.status === 200) {
        writeContent(request.path, Buffer.from(await response.arrayBuffer()));
      }
      return { status: response.status, body: '' };
    },
  };
  return files;
}
