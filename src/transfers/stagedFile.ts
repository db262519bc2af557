import type { FilePath } from '../native/files';
import type { PickedFile } from '../native/mediaPicker';

/** A private copy of the bytes to upload, which outlives the process. */
export interface StagedContent {
  path: FilePath;
  name: string;
  sha256: string;
}

export interface StagedFile extends StagedContent, Omit<PickedFile, 'uri' | 'posterUri'> {
  poster?: StagedContent;
}

/** Returns the extension of `fileName` with its dot, or '' if a `FilePath` cannot hold it. */
export function getExtension(fileName: string): string {
  return /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
}
