import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { ApiErrorCode } from '../api/errors';
import { useCardEditing } from '../cards/useCardEditing';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { translateErrorCode } from '../i18n/errors';
import { useDiscardConfirmation } from '../messages/useDiscardConfirmation';
import { RefusalActions } from './RefusalActions';

interface RefusalNoticeProps {
  entryId: string;
  errorCode: ApiErrorCode;
}

/** Why the server refused an outbox entry, with Retry and Delete, and Edit for a card. */
export function RefusalNotice({ entryId, errorCode }: RefusalNoticeProps) {
  const { t } = useTranslation();
  const { confirmDiscard, confirmationDialog } = useDiscardConfirmation(entryId);
  const editCard = useCardEditing(entryId);

  return (
    <>
      <FieldError
        message={t('chat.message.refused', { reason: translateErrorCode(errorCode, t) })}
      />
      <RefusalActions entryId={entryId}>
        <Button variant="text" icon={Trash} label={t('common.delete')} onPress={confirmDiscard} />
        {editCard && (
          <Button variant="text" icon={Pencil} label={t('cards.edit')} onPress={editCard} />
        )}
      </RefusalActions>
      {confirmationDialog}
    </>
  );
}
