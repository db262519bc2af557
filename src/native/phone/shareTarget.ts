import { AppState } from 'react-native';

import type { PendingShare, SharedFile, ShareTarget } from '../shareTarget';
import NativeShareTarget, { type StoredShare } from './specs/NativeShareTarget';

// SharedContainer.swift reads these files.
const CONTEXT_FILE_NAME = 'context.json';
const LANGUAGE_FILE_NAME = 'language.txt';

/** Stored names are relative, because the absolute path of an iOS container can change. */
interface ManifestFile extends Omit<SharedFile, 'uri' | 'posterUri'> {
  storedName: string;
  posterStoredName?: string;
}

/** The JSON that ShareManifest.kt and ShareManifest.swift write. */
interface Manifest extends Omit<PendingShare, 'id' | 'files'> {
  files: ManifestFile[];
}

function parseShare({ id, directoryUri, manifestJson }: StoredShare): PendingShare {
  const manifest: Manifest = JSON.parse(manifestJson);
  const files = manifest.files.map(({ storedName, posterStoredName, ...file }) => ({
    ...file,
    uri: directoryUri + storedName,
    posterUri: posterStoredName && directoryUri + posterStoredName,
  }));
  return { ...manifest, id, files };
}

async function getPendingShares(): Promise<PendingShare[]> {
  const storedShares = await NativeShareTarget.getStoredShares();
  return storedShares.map(parseShare).sort((first, second) => first.receivedAt - second.receivedAt);
}

export const shareTarget: ShareTarget = {
  getPendingShares,

  subscribe(listener) {
    const shareSubscription = NativeShareTarget.onShareStored(() => listener());
    // The iOS extension is a separate process, which runs while the app is not active.
    const appStateSubscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => {
      shareSubscription.remove();
      appStateSubscription.remove();
    };
  },

  acknowledgeShare: shareId => NativeShareTarget.deleteShare(shareId),

  publishContext: context =>
    NativeShareTarget.setExtensionFile(CONTEXT_FILE_NAME, JSON.stringify(context)),

  publishLanguage: language => NativeShareTarget.setExtensionFile(LANGUAGE_FILE_NAME, language),

  async clearContext() {
    await NativeShareTarget.setExtensionFile(CONTEXT_FILE_NAME, null);
    const shares = await getPendingShares();
    const addressedShares = shares.filter(share => share.destinations.length > 0);
    await Promise.all(addressedShares.map(share => NativeShareTarget.deleteShare(share.id)));
  },
};
