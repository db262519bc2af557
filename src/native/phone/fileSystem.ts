import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { FileError, type FileDirectory, type FilePath } from '../files';

/** Matches Android's errno and iOS's NSFileWriteOutOfSpaceError. */
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|NSCocoaErrorDomain\D*640/i;

export const directoryPaths: Record<FileDirectory, string> = {
  staging: `${DocumentDirectoryPath}/staging`,
  cache: `${CachesDirectoryPath}/media`,
};

/** Holds the copies that other apps read, in one subdirectory for each source `FilePath`. */
export const EXPORTS_PATH = `${TemporaryDirectoryPath}/exports`;

export function getAbsolutePath(path: FilePath): string {
  const [directory, name] = path.split('/') as [FileDirectory, string];
  return `${directoryPaths[directory]}/${name}`;
}

export async function getExistingPath(path: FilePath): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  if (!(await exists(absolutePath))) {
    throw new FileError('not_found', `${path} does not exist`);
  }
  return absolutePath;
}

export function toFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs reads `content://` URIs, but does not percent-decode `file://` ones. */
export function toSourcePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export function isStorageFullError(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return STORAGE_FULL_PATTERN.test(`${code} ${message}`);
}

export function throwFileError(cause: unknown): never {
  if (cause instanceof FileError) {
    throw cause;
  }
  const code = isStorageFullError(cause) ? 'storage_full' : 'io';
  throw new FileError(code, `file operation failed: ${cause}`, { cause });
}

/** Creates the parent directory of `absolutePath` and calls `write`. A failure leaves no file. */
export async function replaceFile(
  absolutePath: string,
  write: (absolutePath: string) => Promise<void>
): Promise<void> {
  try {
    const parentPath = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
    await mkdir(parentPath, { NSURLIsExcludedFromBackupKey: true });
    // iOS refuses to copy or move onto an existing file.
    await removeIfPresent(absolutePath);
    await write(absolutePath);
  } catch (error) {
    await removeIfPresent(absolutePath);
    throwFileError(error);
  }
}
