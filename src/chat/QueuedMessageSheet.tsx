import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Sheet, SheetAction } from '../components/Sheet';
import { useDiscardConfirmation } from '../messages/useDiscardConfirmation';
import type { QueuedMessage } from '../outbox/entries';
import { useCopyMessage } from './useCopyMessage';

interface QueuedMessageSheetProps {
  message: QueuedMessage;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, because its actions run after the sheet has closed. */
export function QueuedMessageSheet({ message, visible, onClose }: QueuedMessageSheetProps) {
  const { t } = useTranslation();
  const copyMessage = useCopyMessage();
  const { confirmDiscard, confirmationDialog } = useDiscardConfirmation(message.id);
  return (
    <>
      <Sheet visible={visible} title={t('chat.message.options')} onClose={onClose}>
        {message.text !== '' && (
          <SheetAction
            icon={Copy}
            title={t('chat.actions.copy')}
            onPress={() => copyMessage(message)}
          />
        )}
        <SheetAction destructive icon={Trash} title={t('common.delete')} onPress={confirmDiscard} />
      </Sheet>
      {confirmationDialog}
    </>
  );
}
