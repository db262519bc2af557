import { useIsFocused } from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { MeasuredView } from '../media/MeasuredView';
import { useAttachmentExport } from '../media/useAttachmentExport';
import { DownloadStatus } from '../media/viewer/DownloadStatus';
import { ViewerFrame } from '../media/viewer/ViewerFrame';
import { ViewerPage } from '../media/viewer/ViewerPage';
import { useNativeModules } from '../native/NativeModulesContext';
import type { RootScreenProps } from '../navigation/routes';
import { getContentSource } from '../transfers/mediaItem';
import { useAttachmentFile } from '../transfers/useAttachmentFile';

/** Downloads a video behind its poster, then plays it. */
export function VideoScreen({ route }: RootScreenProps<'Video'>) {
  const { attachment, details } = route.params;
  const { t } = useTranslation();
  const { VideoPlayer } = useNativeModules();
  const isFocused = useIsFocused();
  const file = useAttachmentFile(getContentSource(attachment));
  const { exportFile } = useAttachmentExport(attachment, 'openFile');
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  function renderContent() {
    if (hasPlaybackFailed) {
      return (
        <EmptyState
          icon={VideoOff}
          tone="neutral"
          title={t('media.viewer.playbackFailed')}
          action={{ label: t('media.viewer.openElsewhere'), onPress: exportFile }}
        />
      );
    }
    if (file.uri) {
      return (
        <View style={styles.player}>
          <VideoPlayer
            uri={file.uri}
            isPaused={!isFocused}
            accessibilityLabel={attachment.name}
            onError={() => setHasPlaybackFailed(true)}
          />
        </View>
      );
    }
    return (
      <MeasuredView>
        {size => (
          <>
            <View style={styles.layer}>
              <ViewerPage attachment={attachment} containerSize={size} />
            </View>
            <View style={styles.layer}>
              <DownloadStatus file={file} />
            </View>
          </>
        )}
      </MeasuredView>
    );
  }

  return (
    <ViewerFrame details={details} title={t('media.kinds.video')} attachment={attachment}>
      {renderContent()}
    </ViewerFrame>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
