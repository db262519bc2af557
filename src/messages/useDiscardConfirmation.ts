import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '../components/useConfirmDialog';
import { useOutbox } from '../outbox/useOutbox';

/** Asks before deleting an unsent message. The caller renders `confirmationDialog`. */
export function useDiscardConfirmation(entryId: string) {
  const { t } = useTranslation();
  const { discardEntry } = useOutbox();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  function confirmDiscard() {
    requestConfirmation({
      title: t('chat.message.deleteTitle'),
      message: t('chat.message.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => discardEntry(entryId),
    });
  }
  return { confirmDiscard, confirmationDialog };
}
