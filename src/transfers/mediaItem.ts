import type { Attachment } from '../api/types';
import type { PickedFile } from '../native/mediaPicker';
import type { AttachmentSource } from './mediaCache';
import type { StagedFile } from './stagedFile';

/** Content that is just picked, is waiting in the outbox, or is stored on the server. */
export type MediaItem = PickedFile | StagedFile | Attachment;

export function isVisual({ kind }: MediaItem): boolean {
  return kind === 'image' || kind === 'video';
}

/** Returns the source of a photo's thumbnail or a video's poster. */
export function getPreviewSource({ kind, id, posterId }: Attachment): AttachmentSource | undefined {
  if (kind === 'image') return { id, variant: 'thumbnail' };
  return kind === 'video' && posterId ? { id: posterId } : undefined;
}

export function getContentSource({ id, name }: Attachment): AttachmentSource {
  return { id, name };
}
