import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../i18n/errors';
import { spacing } from '../../theme';
import type { useAttachmentFile } from '../../transfers/useAttachmentFile';
import { convertToPercent } from '../formats';
import { ProgressBar } from '../ProgressBar';

interface DownloadStatusProps {
  file: ReturnType<typeof useAttachmentFile>;
}

/** The progress of a download, or the cause of its failure with Retry. Empty otherwise. */
export function DownloadStatus({ file }: DownloadStatusProps) {
  const { t } = useTranslation();
  const { isDownloading, progress = 0, error } = file;

  function retryDownload() {
    // A rejection is reported through `error`.
    file.download().catch(() => undefined);
  }

  if (isDownloading) {
    return (
      <Card style={styles.card}>
        <Text variant="secondary" align="center">
          {t('media.download.progress', { percent: convertToPercent(progress) })}
        </Text>
        <ProgressBar label={t('media.download.label')} progress={progress} />
      </Card>
    );
  }
  if (!error) return null;
  return (
    <Card style={styles.card}>
      <Text role="alert" align="center">
        {getErrorMessage(error, t)}
      </Text>
      <Button label={t('common.retry')} onPress={retryDownload} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 260, gap: spacing.md },
});
