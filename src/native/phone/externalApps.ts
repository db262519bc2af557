import { copyFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { Linking } from 'react-native';
import Share from 'react-native-share';

import type { ExportedFile, ExternalApps } from '../externalApps';
import { EXPORTS_PATH, getExistingPath, replaceFile, toFileUri } from './fileSystem';

const APPLICATION_ID = 'app.nangan';

/** File systems allow 255 bytes per name, and a Thai letter takes 3. */
const MAX_NAME_LENGTH = 60;

/** Returns `name`, which another user chose, as one valid path segment with the same extension. */
export function sanitizeFileName(name: string): string {
  const characters = [...name.replace(/[/\\:*?"<>|#%\p{Cc}]/gu, '_')];
  return characters
    .slice(-MAX_NAME_LENGTH)
    .join('')
    .replace(/^\.|^$/, '_');
}

/**
 * Returns the URI of a copy named `name`. Other apps show the name on disk, iOS infers the type from
 * it, and Android's share provider serves only the temporary directory.
 */
async function exportFile({ path, name }: ExportedFile): Promise<string> {
  const sourcePath = await getExistingPath(path);
  const exportPath = `${EXPORTS_PATH}/${path}/${sanitizeFileName(name)}`;
  await replaceFile(exportPath, target => copyFile(sourcePath, target));
  return toFileUri(exportPath);
}

export const externalApps: ExternalApps = {
  openUrl: url => Linking.openURL(url),
  async openFile(file) {
    await viewDocument({
      uri: await exportFile(file),
      mimeType: file.mime,
      headerTitle: file.name,
    });
  },
  async shareFile(file) {
    await Share.open({
      url: await exportFile(file),
      type: file.mime,
      failOnCancel: false,
      // The Android share activity refuses files that this app itself provides.
      excludedActivityTypes: [APPLICATION_ID],
    });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
