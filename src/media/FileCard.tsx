import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Attachment } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, radii, spacing } from '../theme';
import { getDownloadStatus } from './downloadStatus';
import { FileSummary } from './FileSummary';
import { formatFileDetails } from './formats';
import { ProgressBar } from './ProgressBar';
import { useAttachmentExport } from './useAttachmentExport';

interface FileCardProps {
  attachment: Attachment;
  /** A further line below the type and size. */
  note?: string;
  onLongPress?: () => void;
}

/** A press downloads the file and opens it in another app. */
export function FileCard({ attachment, note, onLongPress }: FileCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { file, exportFile } = useAttachmentExport(attachment, 'openFile');
  const { uri, isDownloading, progress = 0, error } = file;

  const status = getDownloadStatus(file, t);
  const details = status?.text ?? formatFileDetails(attachment.name, attachment.bytes);
  return (
    <Pressable
      role="button"
      aria-label={`${attachment.name}, ${details}`}
      aria-busy={isDownloading}
      onPress={exportFile}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <FileSummary
        item={attachment}
        status={status}
        trailing={
          !uri &&
          !isDownloading && <Icon icon={error ? RotateCw : Download} color="accent" size={20} />
        }
      >
        {note ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {note}
          </Text>
        ) : null}
        {isDownloading && (
          <View style={styles.progress}>
            <ProgressBar label={t('media.download.label')} progress={progress} />
          </View>
        )}
      </FileSummary>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.photo },
  progress: { marginTop: spacing.xs },
  pressed: { backgroundColor: colors.pressed },
}));
