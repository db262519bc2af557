import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { VideoPlayerProps } from '../videoPlayer';

/** During a call, the player must not take over or deactivate the iOS audio session. */
export function createVideoPlayer(isInCall: () => boolean) {
  return function VideoPlayer({ uri, isPaused, accessibilityLabel, onError }: VideoPlayerProps) {
    return (
      <Video
        source={{ uri }}
        paused={isPaused}
        accessibilityLabel={accessibilityLabel}
        onError={onError}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        disableAudioSessionManagement={isInCall()}
        style={styles.video}
      />
    );
  };
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
