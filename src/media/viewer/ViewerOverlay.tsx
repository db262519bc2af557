import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/types';
import { Button } from '../../components/Button';
import { useAttachmentFile } from '../../transfers/useAttachmentFile';
import { getContentSource } from '../mediaItem';
import { DownloadStatus } from './DownloadStatus';

interface ViewerOverlayProps {
  attachment: Attachment;
}

/** The controls of the visible page. The gallery's gesture layer would block them inside a page. */
export function ViewerOverlay({ attachment }: ViewerOverlayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVideo = attachment.kind === 'video';
  const file = useAttachmentFile(getContentSource(attachment), { enabled: !isVideo });
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isVideo && !file.isDownloading ? (
        <Button
          icon={Play}
          label={t('media.viewer.play')}
          onPress={() => navigation.navigate('Video', { attachment })}
        />
      ) : (
        <DownloadStatus file={file} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
