import { prepareMedia } from '../../desktop/modules/mediaProcessing';
import type { SharedFile } from '../../src/native/shareIntake';
import type { FakeShareIntake } from '../fakes/shareIntake';
import type { InjectedShare } from './previewDevice';

async function toSharedFile(file: File): Promise<SharedFile> {
  const { mime, bytes, durationSec, ...media } = await prepareMedia(file);
  const durationMs = durationSec && durationSec * 1000;
  return { ...media, mimeType: mime, sizeBytes: bytes, durationMs };
}

async function shareContent(shareIntake: FakeShareIntake, text: string, files: File[]) {
  shareIntake.receive({ text, files: await Promise.all(files.map(toSharedFile)) });
}

export function injectShare(shareIntake: FakeShareIntake, share: InjectedShare): Promise<void> {
  const files = (share.files ?? []).map(({ name, mimeType, base64 }) => {
    const content = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    return new File([content], name, { type: mimeType });
  });
  return shareContent(shareIntake, share.text ?? '', files);
}

/** Treats a file, a link or text that is dropped on the page as a share from another app. */
export function listenForDrops(shareIntake: FakeShareIntake): void {
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    const dropped = event.dataTransfer!;
    void shareContent(shareIntake, dropped.getData('text/plain'), [...dropped.files]);
  });
}
