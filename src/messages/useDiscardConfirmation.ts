import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '../components/useConfirmDialog';
import { useOutbox } from '../outbox/useOutbox';

/** Asks before deleting an unsent message or album photo. The caller renders `confirmationDialog`. */
export function useDiscardConfirmation(
  entryId: string,
  textGroup: 'chat.message' | 'albums.unsent' = 'chat.message'
) {
  const { t } = useTranslation();
  const { discardEntry } = useOutbox();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  function confirmDiscard() {
    requestConfirmation({
      title: t(`${textGroup}.deleteTitle`),
      message: t(`${textGroup}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => discardEntry(entryId),
    });
  }
  return { confirmDiscard, confirmationDialog };
}
