import { FileError, type FilePath, type Files } from '../native/files';

const PATH_PREFIX = 'cache/media-';

export interface CachedFile {
  path: FilePath;
  uri: string;
}

export type DiskCache = ReturnType<typeof createDiskCache>;

/** Holds files by key, up to `maxBytes`, and evicts the least recently used. Keys contain no dot. */
export function createDiskCache(files: Files, maxBytes: number) {
  /** In order of use, oldest first. */
  const entries = new Map<string, { path: FilePath; bytes: number }>();
  let indexLoad: Promise<void> | undefined;

  async function loadIndex() {
    const cachedFiles = (await files.list('cache')).filter(({ path }) =>
      path.startsWith(PATH_PREFIX)
    );
    cachedFiles.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    for (const info of cachedFiles) {
      entries.set(info.path.slice(PATH_PREFIX.length).replace(/\..*/, ''), info);
    }
  }

  function waitUntilIndexed() {
    indexLoad ??= loadIndex().catch((error: unknown) => {
      indexLoad = undefined;
      throw error;
    });
    return indexLoad;
  }

  async function removeFile(key: string) {
    await waitUntilIndexed();
    const entry = entries.get(key);
    if (entry) {
      entries.delete(key);
      await files.remove(entry.path);
    }
  }

  async function evictFiles() {
    const getTotalBytes = () => [...entries.values()].reduce((sum, { bytes }) => sum + bytes, 0);
    while (entries.size > 1 && getTotalBytes() > maxBytes) {
      const [oldestKey = ''] = entries.keys();
      await removeFile(oldestKey);
    }
  }

  return {
    removeFile,

    async findFile(key: string): Promise<CachedFile | undefined> {
      await waitUntilIndexed();
      const entry = entries.get(key);
      if (!entry) {
        return undefined;
      }
      entries.delete(key);
      entries.set(key, entry);
      // The system empties the cache directory when storage is low.
      if (!(await files.getInfo(entry.path))) {
        entries.delete(key);
        return undefined;
      }
      await files.touch(entry.path);
      return { path: entry.path, uri: await files.getUri(entry.path) };
    },

    /** `write` must create the file completely or not at all. */
    async addFile(
      key: string,
      extension: string,
      write: (path: FilePath) => Promise<void>
    ): Promise<CachedFile> {
      await removeFile(key);
      const path: FilePath = `${PATH_PREFIX}${key}${extension}`;
      await write(path);
      const info = await files.getInfo(path);
      if (!info) {
        throw new FileError('not_found', `${path} does not exist after it was written`);
      }
      entries.set(key, info);
      await evictFiles();
      return { path, uri: await files.getUri(path) };
    },
  };
}
