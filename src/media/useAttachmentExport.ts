import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '../api/types';
import { useToast } from '../components/Toast';
import { useNativeModules } from '../native/NativeModulesContext';
import { getContentSource } from '../transfers/mediaItem';
import { useAttachmentFile } from '../transfers/useAttachmentFile';

const FAILURE_MESSAGE_KEYS = {
  openFile: 'media.download.noApp',
  shareFile: 'media.download.shareFailed',
} as const;

/**
 * Passes an attachment to another app, after downloading it unless it is cached. A failed download
 * is reported through `file.error`.
 */
export function useAttachmentExport(attachment: Attachment, method: 'openFile' | 'shareFile') {
  const { t } = useTranslation();
  const showToast = useToast();
  const { externalApps } = useNativeModules();
  const file = useAttachmentFile(getContentSource(attachment), { enabled: false });
  const { mutate } = useMutation({ mutationFn: file.download, networkMode: 'always' });

  // The callbacks of `mutate` run only for its latest call, and not after the caller has unmounted.
  function exportFile() {
    const { name, mime } = attachment;
    mutate(undefined, {
      onSuccess: ({ path }) => {
        externalApps[method]({ path, name, mime }).catch(() =>
          showToast(t(FAILURE_MESSAGE_KEYS[method]))
        );
      },
    });
  }
  return { file, exportFile };
}
