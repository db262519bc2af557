import { useState } from 'react';

import type { FilePath } from '../native/files';
import { getPreviewSource, type MediaItem } from '../transfers/mediaItem';
import { useAttachmentFile } from '../transfers/useAttachmentFile';
import { useStagedUri } from '../transfers/useStagedUri';

export interface PreviewImage {
  /** `absent` is the status of a file, and of a video without a poster. */
  status: 'absent' | 'loading' | 'ready' | 'offline' | 'failed';
  uri?: string;
  onDecodeError: () => void;
  retry: () => void;
}

function getPickedPreviewUri(item: MediaItem): string | undefined {
  if (!('uri' in item)) return undefined;
  return item.kind === 'image' ? item.uri : item.posterUri;
}

function getStagedPreviewPath(item: MediaItem): FilePath | undefined {
  if (!('path' in item)) return undefined;
  return item.kind === 'image' ? item.path : item.poster?.path;
}

/** Loads the thumbnail of a photo or the poster of a video. */
export function usePreviewImage(item: MediaItem): PreviewImage {
  const source = 'id' in item ? getPreviewSource(item) : undefined;
  const stagedPath = getStagedPreviewPath(item);
  const stagedUri = useStagedUri(stagedPath);
  const file = useAttachmentFile(source);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const uri = getPickedPreviewUri(item) ?? stagedUri ?? file.uri;

  function getStatus(): PreviewImage['status'] {
    if (uri) return uri === undecodableUri ? 'failed' : 'ready';
    if (!source && !stagedPath) return 'absent';
    if (!file.error) return 'loading';
    return file.error.code === 'network_unavailable' ? 'offline' : 'failed';
  }

  function retry() {
    // A rejection is reported through `file.error`.
    if (file.error) file.download().catch(() => undefined);
  }

  return { status: getStatus(), uri, onDecodeError: () => setUndecodableUri(uri), retry };
}
