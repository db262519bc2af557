import { clear, createStore, del, entries, get, set } from 'idb-keyval';

import { FileError, type FileInfo, type FilePath, type Files } from '../../src/native/files';
import { sendXhrTransfer, uploadWithXhr } from '../../src/native/xhrTransfer';

interface StoredFile {
  content: Blob;
  modifiedAtMs: number;
}

function toFileInfo(path: FilePath, { content, modifiedAtMs }: StoredFile): FileInfo {
  return { path, bytes: content.size, modifiedAtMs };
}

function throwStorageError(cause: DOMException): never {
  const code = cause.name === 'QuotaExceededError' ? 'storage_full' : 'io';
  throw new FileError(code, `IndexedDB operation failed: ${cause.message}`, { cause });
}

async function readSource(uri: string): Promise<Blob> {
  try {
    return await (await fetch(uri)).blob();
  } catch (cause) {
    throw new FileError('not_found', `${uri} is not readable`, { cause });
  }
}

/** Creates a file store in the IndexedDB database `databaseName`. */
export function createFiles(databaseName: string): Files {
  const store = createStore(databaseName, 'files');
  const objectUrls = new Map<FilePath, string>();

  const findFile = (path: FilePath) => get<StoredFile>(path, store).catch(throwStorageError);

  async function readContent(path: FilePath): Promise<Blob> {
    const file = await findFile(path);
    if (!file) {
      throw new FileError('not_found', `${path} does not exist`);
    }
    return file.content;
  }

  function storeContent(path: FilePath, content: Blob): Promise<void> {
    return set(path, { content, modifiedAtMs: Date.now() }, store).catch(throwStorageError);
  }

  function revokeObjectUrl(path: FilePath) {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrls.delete(path);
    }
  }

  async function replaceContent(path: FilePath, content: Blob) {
    await storeContent(path, content);
    revokeObjectUrl(path);
  }

  async function remove(path: FilePath) {
    await del(path, store).catch(throwStorageError);
    revokeObjectUrl(path);
  }

  return {
    stage: async (sourceUri, path) => replaceContent(path, await readSource(sourceUri)),
    writeText: (path, text) => replaceContent(path, new Blob([text])),
    async move(sourcePath, destinationPath) {
      await replaceContent(destinationPath, await readContent(sourcePath));
      await remove(sourcePath);
    },
    async getInfo(path) {
      const file = await findFile(path);
      return file ? toFileInfo(path, file) : null;
    },
    // Web Crypto has no incremental digest. The server's size limit bounds this buffer.
    async computeSha256(path) {
      const content = await readContent(path);
      const digest = await crypto.subtle.digest('SHA-256', await content.arrayBuffer());
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join(
        ''
      );
    },
    async getUri(path) {
      const content = await readContent(path);
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(content);
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },
    touch: async path => storeContent(path, await readContent(path)),
    async list(directory) {
      const storedFiles = await entries<FilePath, StoredFile>(store).catch(throwStorageError);
      return storedFiles
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, file]) => toFileInfo(path, file));
    },
    remove,
    async wipe() {
      await clear(store).catch(throwStorageError);
      [...objectUrls.keys()].forEach(revokeObjectUrl);
    },
    upload: async request => uploadWithXhr(request, await readContent(request.path)),
    async download(request) {
      const { status, response } = await sendXhrTransfer(request, { responseType: 'blob' });
      if (status === 200) {
        await replaceContent(request.path, response);
      }
      return { status, body: '' };
    },
  };
}
