import { View } from 'react-native';

import type { VideoPlayerProps } from '../../src/native/videoPlayer';

export function FakeVideoPlayer({ accessibilityLabel, uri }: VideoPlayerProps) {
  return <View accessible accessibilityLabel={accessibilityLabel} testID={uri} />;
}
