import { useTranslation } from 'react-i18next';

import type { Link } from '../api/types';
import { useToast } from '../components/Toast';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useNativeModules } from '../native/NativeModulesContext';
import { getWarningReason } from './linkWarnings';

/** Opens a link's screened URL, after a confirmation if suspicious. Render `linkDialog`. */
export function useLinkOpening() {
  const { t } = useTranslation();
  const { externalApps } = useNativeModules();
  const showToast = useToast();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  function openUrl(url: string) {
    externalApps.openUrl(url).catch(() => showToast(t('links.openFailed')));
  }

  function openLink(link: Link) {
    if (link.verdict !== 'suspicious') {
      openUrl(link.url);
      return;
    }
    requestConfirmation({
      title: t('links.confirmTitle'),
      message: `${getWarningReason(link, t)} ${t('links.advice')}\n\n${link.url}`,
      confirmLabel: t('links.openAnyway'),
      destructive: true,
      onConfirm: () => openUrl(link.url),
    });
  }
  return { openLink, linkDialog: confirmationDialog };
}
