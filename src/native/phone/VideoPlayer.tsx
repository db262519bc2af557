import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../videoPlayer';

export function VideoPlayer({ uri, isPaused, accessibilityLabel, onError }: VideoPlayerProps) {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      accessibilityLabel={accessibilityLabel}
      onError={onError}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
