import type { ExportedFile, ExternalApps } from '../../src/native/externalApps';

/** Each array lists the arguments of one method, oldest first. */
export interface FakeExternalApps extends ExternalApps {
  openedUrls: string[];
  openedFiles: ExportedFile[];
  sharedFiles: ExportedFile[];
  sharedTexts: string[];
}

export function createFakeExternalApps(): FakeExternalApps {
  const externalApps: FakeExternalApps = {
    openedUrls: [],
    openedFiles: [],
    sharedFiles: [],
    sharedTexts: [],
    async openUrl(url) {
      externalApps.openedUrls.push(url);
    },
    async openFile(file) {
      externalApps.openedFiles.push(file);
    },
    async shareFile(file) {
      externalApps.sharedFiles.push(file);
    },
    async shareText(text) {
      externalApps.sharedTexts.push(text);
    },
  };
  return externalApps;
}
