import {
  copyFile,
  exists,
  hash,
  moveFile,
  readDir,
  stat,
  TemporaryDirectoryPath,
  touch,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileDirectory, FileInfo, FilePath, Files } from '../files';
import { uploadWithXhr } from '../xhrTransfer';
import { download } from './download';
import {
  directoryPaths,
  EXPORTS_PATH,
  getAbsolutePath,
  getExistingPath,
  removeIfPresent,
  replaceFile,
  throwFileError,
  toFileUri,
  toSourcePath,
} from './fileSystem';

async function getInfo(path: FilePath): Promise<FileInfo | null> {
  const absolutePath = getAbsolutePath(path);
  if (!(await exists(absolutePath))) {
    return null;
  }
  const { size, mtime } = await stat(absolutePath).catch(throwFileError);
  return { path, bytes: size, modifiedAtMs: mtime.getTime() };
}

async function listFiles(directory: FileDirectory): Promise<FileInfo[]> {
  if (!(await exists(directoryPaths[directory]))) {
    return [];
  }
  const entries = await readDir(directoryPaths[directory]).catch(throwFileError);
  return entries.map(({ name, size, mtime }) => ({
    path: `${directory}/${name}`,
    bytes: size,
    modifiedAtMs: mtime?.getTime() ?? 0,
  }));
}

async function removeFile(path: FilePath): Promise<void> {
  await removeIfPresent(`${EXPORTS_PATH}/${path}`);
  await removeIfPresent(getAbsolutePath(path));
}

/** Removes the copies that an earlier process passed to other apps. */
export function removeExportedFiles(): Promise<void> {
  return removeIfPresent(EXPORTS_PATH);
}

async function wipeFiles(): Promise<void> {
  await Promise.all(Object.values(directoryPaths).map(removeIfPresent));
  // The system owns some temporary entries and refuses their removal.
  const temporaryEntries = await readDir(TemporaryDirectoryPath);
  await Promise.allSettled(temporaryEntries.map(entry => unlink(entry.path)));
}

export const files: Files = {
  stage: (sourceUri, path) =>
    replaceFile(getAbsolutePath(path), target => copyFile(toSourcePath(sourceUri), target)),
  writeText: (path, text) =>
    replaceFile(getAbsolutePath(path), target => writeFile(target, text, 'utf8')),
  async move(sourcePath, destinationPath) {
    const source = await getExistingPath(sourcePath);
    await replaceFile(getAbsolutePath(destinationPath), target => moveFile(source, target));
  },
  getInfo,
  computeSha256: async path => hash(await getExistingPath(path), 'sha256').catch(throwFileError),
  getUri: async path => toFileUri(await getExistingPath(path)),
  touch: async path => touch(await getExistingPath(path), new Date()).catch(throwFileError),
  list: listFiles,
  remove: path => removeFile(path).catch(throwFileError),
  wipe: () => wipeFiles().catch(throwFileError),
  // The uploadFiles of react-native-fs does not keep the order of fields. On Android it also
  // corrupts non-ASCII values and ignores cancellation.
  async upload(request) {
    const uri = toFileUri(await getExistingPath(request.path));
    return uploadWithXhr(request, { uri, name: 'file', type: 'application/octet-stream' });
  },
  download,
};
