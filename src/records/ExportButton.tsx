import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { useToast } from '../components/Toast';
import { formatDate } from '../i18n/dateFormats';
import { getErrorMessage } from '../i18n/errors';
import { useNativeModules } from '../native/NativeModulesContext';
import { useRoomTitle } from '../rooms/useRoomTitle';
import { spacing } from '../theme';
import { useExportRecords, type RecordFilter } from '../work/useRecords';

/** A Thai letter takes 3 of the 255 bytes that a file name can have. */
const FILE_NAME_ROOM_MAX_LENGTH = 50;

interface ExportButtonProps {
  roomId: string;
  filter: RecordFilter;
}

/** Passes the records that match `filter` to the share sheet, as a CSV file. */
export function ExportButton({ roomId, filter }: ExportButtonProps) {
  const { t } = useTranslation();
  const { externalApps } = useNativeModules();
  const showToast = useToast();
  const roomTitle = useRoomTitle(roomId);
  const { mutate, isPending, error } = useExportRecords(roomId);

  function exportRecords() {
    const room = [...roomTitle].slice(0, FILE_NAME_ROOM_MAX_LENGTH).join('');
    const fileName = t('records.fileName', { room, date: formatDate(new Date(), t) });
    mutate(
      { ...filter, fileName },
      {
        onSuccess: file => {
          externalApps.shareFile(file).catch(() => showToast(t('media.download.shareFailed')));
        },
      }
    );
  }

  return (
    <View style={styles.footer}>
      <FieldError message={error ? getErrorMessage(error, t) : undefined} />
      <Button
        icon={Share}
        label={t('records.export')}
        loading={isPending}
        onPress={exportRecords}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
