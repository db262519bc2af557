import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Link } from '../api/types';
import { useToast } from '../components/Toast';
import { useConfirmDialog } from '../components/useConfirmDialog';
import { useNativeModules } from '../native/NativeModulesContext';
import { getWarningReason } from './linkWarnings';
import { useLinkRecheck } from './useLinkRecheck';

/** Opens a link's screened URL, after a confirmation if suspicious. Render `linkDialog`. */
export function useLinkOpening() {
  const { t } = useTranslation();
  const { externalApps } = useNativeModules();
  const showToast = useToast();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();
  const recheckLink = useLinkRecheck();
  const isCheckingRef = useRef(false);

  function openUrl(url: string) {
    externalApps.openUrl(url).catch(() => showToast(t('links.openFailed')));
  }

  function confirmOpening(link: Link) {
    requestConfirmation({
      title: t('links.confirmTitle'),
      message: `${getWarningReason(link, t)} ${t('links.advice')}\n\n${link.url}`,
      confirmLabel: t('links.openAnyway'),
      destructive: true,
      onConfirm: () => openUrl(link.url),
    });
  }

  async function openLink(sentLink: Link) {
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    const link = await recheckLink(sentLink);
    isCheckingRef.current = false;
    if (link.verdict === 'suspicious') confirmOpening(link);
    else openUrl(link.url);
  }

  return { openLink, linkDialog: confirmationDialog };
}
