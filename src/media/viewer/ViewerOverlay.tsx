import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Attachment } from '../../api/types';
import { opacities, spacing } from '../../theme';
import { getContentSource } from '../../transfers/mediaItem';
import { useAttachmentFile } from '../../transfers/useAttachmentFile';
import { PlayBadge } from '../PlayBadge';
import type { ViewerDetails } from '../useMediaViewer';
import { DownloadStatus } from './DownloadStatus';

interface ViewerOverlayProps {
  attachment: Attachment;
  details?: ViewerDetails;
}

/** The controls of the visible page. The gallery's gesture layer would block them inside a page. */
export function ViewerOverlay({ attachment, details }: ViewerOverlayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVideo = attachment.kind === 'video';
  const file = useAttachmentFile(getContentSource(attachment), { enabled: !isVideo });
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isVideo && (
        <Pressable
          role="button"
          aria-label={t('media.viewer.play')}
          onPress={() => navigation.navigate('Video', { attachment, details })}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <PlayBadge size={72} />
        </Pressable>
      )}
      <View style={styles.status}>
        <DownloadStatus file={file} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  status: { position: 'absolute', bottom: spacing.lg },
  pressed: { opacity: opacities.pressed },
});
