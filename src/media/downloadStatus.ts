import type { TFunction } from 'i18next';

import { getErrorMessage } from '../i18n/errors';
import type { AttachmentFile } from '../transfers/useAttachmentFile';
import { convertToPercent } from './formats';

/** Describes a running or failed download. Returns undefined in every other state. */
export function getDownloadStatus({ progress, error }: AttachmentFile, t: TFunction) {
  if (progress !== undefined) {
    const text = t('media.download.progress', { percent: convertToPercent(progress) });
    return { text, color: 'accent' } as const;
  }
  if (!error) return undefined;
  if (error.code === 'network_unavailable') {
    return { text: t('media.download.offlineHint'), color: 'warning' } as const;
  }
  const text =
    error.code === 'internal_error' ? t('media.download.retryHint') : getErrorMessage(error, t);
  return { text, color: 'danger' } as const;
}
