import { useTranslation } from 'react-i18next';

import { useConfirmDialog } from '../components/useConfirmDialog';
import { useOutbox } from '../outbox/useOutbox';
import { useServices } from '../state/ServicesContext';

/** Asks before deleting an unsent message or album photo. The caller renders `confirmationDialog`. */
export function useDiscardConfirmation(entryId: string) {
  const { t } = useTranslation();
  const { store } = useServices();
  const { discardEntry } = useOutbox();
  const { requestConfirmation, confirmationDialog } = useConfirmDialog();

  function confirmDiscard() {
    const entry = store.getState().outbox.find(({ id }) => id === entryId);
    const textGroup = entry?.kind === 'albumPhoto' ? 'albums.unsent' : 'chat.message';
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
