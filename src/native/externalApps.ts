import type { FilePath } from './files';

export interface ExportedFile {
  path: FilePath;
  /** The file name that the receiving app shows, with its extension. */
  name: string;
  mime: string;
}

/** Passes content to other apps. Dismissing a system dialog resolves the promise. */
export interface ExternalApps {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Rejects when no installed app can display `file`. A browser downloads it. */
  openFile(file: ExportedFile): Promise<void>;
  /** Opens the system share sheet. A browser downloads the file. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Opens the system share sheet. A browser copies `text` to the clipboard. */
  shareText(text: string): Promise<void>;
}
