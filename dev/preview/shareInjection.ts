import { prepareMedia } from '../../desktop/modules/mediaProcessing';
import type { SharedFile } from '../../src/native/shareTarget';
import type { FakeShareTarget } from '../fakes/shareTarget';
import type { InjectedShare } from './previewDevice';

async function toSharedFile(file: File): Promise<SharedFile> {
  const { mime, bytes, durationSec, ...media } = await prepareMedia(file);
  const durationMs = durationSec && durationSec * 1000;
  return { ...media, mimeType: mime, sizeBytes: bytes, durationMs };
}

async function shareContent(shareTarget: FakeShareTarget, text: string, files: File[]) {
  shareTarget.receive({ text, files: await Promise.all(files.map(toSharedFile)) });
}

export function injectShare(shareTarget: FakeShareTarget, share: InjectedShare): Promise<void> {
  const files = (share.files ?? []).map(({ name, mimeType, base64 }) => {
    const content = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    return new File([content], name, { type: mimeType });
  });
  return shareContent(shareTarget, share.text ?? '', files);
}

/** Treats a file, a link or text that is dropped on the page as a share from another app. */
export function listenForDrops(shareTarget: FakeShareTarget): void {
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    const dropped = event.dataTransfer!;
    void shareContent(shareTarget, dropped.getData('text/plain'), [...dropped.files]);
  });
}
