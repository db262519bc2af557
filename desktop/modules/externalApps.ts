import type { Clipboard } from '../../src/native/clipboard';
import type { ExportedFile, ExternalApps } from '../../src/native/externalApps';
import type { Files } from '../../src/native/files';

export function createExternalApps(files: Files, clipboard: Clipboard): ExternalApps {
  // A blob URL has this page's origin, so opening it in a tab would run the scripts of an HTML file.
  async function downloadFile({ path, name }: ExportedFile) {
    const link = document.createElement('a');
    link.href = await files.getUri(path);
    link.download = name;
    link.click();
  }

  return {
    async openUrl(url) {
      window.open(url, '_blank', 'noopener,noreferrer');
    },
    openFile: downloadFile,
    shareFile: downloadFile,
    shareText: clipboard.setText,
  };
}
