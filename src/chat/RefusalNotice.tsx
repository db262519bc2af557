import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ApiErrorCode } from '../api/errors';
import { useCardEditing } from '../cards/useCardEditing';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { translateErrorCode } from '../i18n/errors';
import { useDiscardConfirmation } from '../messages/useDiscardConfirmation';
import { useOutbox } from '../outbox/useOutbox';

interface RefusalNoticeProps {
  entryId: string;
  errorCode: ApiErrorCode;
}

/** Why the server refused an outbox entry, with Retry and Delete, and Edit for a card. */
export function RefusalNotice({ entryId, errorCode }: RefusalNoticeProps) {
  const { t } = useTranslation();
  const { retryEntry } = useOutbox();
  const { confirmDiscard, confirmationDialog } = useDiscardConfirmation(entryId);
  const editCard = useCardEditing(entryId);

  return (
    <>
      <Text role="alert" variant="secondary" color="danger" align="right">
        {t('chat.message.refused', { reason: translateErrorCode(errorCode, t) })}
      </Text>
      <View style={styles.actions}>
        <Button variant="text" icon={Trash} label={t('common.delete')} onPress={confirmDiscard} />
        {editCard && (
          <Button variant="text" icon={Pencil} label={t('cards.edit')} onPress={editCard} />
        )}
        <Button
          variant="text"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => retryEntry(entryId)}
        />
      </View>
      {confirmationDialog}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
