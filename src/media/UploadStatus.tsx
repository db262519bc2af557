import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { useOutbox } from '../outbox/useOutbox';
import { spacing } from '../theme';
import { useUploadProgress } from '../transfers/useUploadProgress';
import { convertToPercent } from './formats';
import { ProgressBar } from './ProgressBar';

interface UploadStatusProps {
  entryId: string;
}

/** The upload progress of an outbox entry, with the button that cancels it. */
export function UploadStatus({ entryId }: UploadStatusProps) {
  const { t } = useTranslation();
  const progress = useUploadProgress(entryId);
  const { discardEntry } = useOutbox();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="caption" weight="medium">
          {progress === undefined
            ? t('media.upload.waiting')
            : t('media.upload.progress', { percent: convertToPercent(progress) })}
        </Text>
        <ProgressBar label={t('media.upload.label')} progress={progress ?? 0} />
      </View>
      <IconButton icon={X} label={t('media.upload.cancel')} onPress={() => discardEntry(entryId)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.sm },
  progress: { flex: 1, gap: spacing.xs },
});
