import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { translateErrorCode } from '../i18n/errors';
import { UploadStatus } from '../media/UploadStatus';
import { useDiscardConfirmation } from '../messages/useDiscardConfirmation';
import type { QueuedAlbumPhoto } from '../outbox/entries';
import { useOutbox } from '../outbox/useOutbox';
import { spacing } from '../theme';

/** The progress of an unsent photo, or why the server refused it, with Retry and Delete. */
export function QueuedPhotoStatus({ entry: { id, errorCode } }: { entry: QueuedAlbumPhoto }) {
  const { t } = useTranslation();
  const { retryEntry } = useOutbox();
  const { confirmDiscard, confirmationDialog } = useDiscardConfirmation(id);
  return (
    <>
      {errorCode ? (
        <>
          <Text role="alert" variant="secondary" color="danger">
            {t('chat.message.refused', { reason: translateErrorCode(errorCode, t) })}
          </Text>
          <View style={styles.actions}>
            <IconButton icon={Trash} label={t('common.delete')} onPress={confirmDiscard} />
            <IconButton
              icon={RotateCw}
              color="accent"
              label={t('common.retry')}
              onPress={() => retryEntry(id)}
            />
          </View>
        </>
      ) : (
        <View style={styles.progress}>
          <UploadStatus entryId={id} onCancel={confirmDiscard} />
        </View>
      )}
      {confirmationDialog}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', marginRight: -spacing.md },
  progress: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
