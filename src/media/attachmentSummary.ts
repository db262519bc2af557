import type { TFunction } from 'i18next';

import type { MediaItem } from '../transfers/mediaItem';

/** Describes `count` attachments on one line, by the kind of the first. */
export function getAttachmentSummary(
  firstItem: Pick<MediaItem, 'kind' | 'name'> | undefined,
  count: number,
  t: TFunction
): string {
  if (!firstItem) return '';
  const { kind, name } = firstItem;
  if (kind === 'image' || kind === 'video') {
    return count > 1 ? t(`media.counts.${kind}`, { count }) : t(`media.kinds.${kind}`);
  }
  return count > 1 ? t('media.counts.file', { count }) : name;
}
