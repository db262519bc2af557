import type { ComponentType } from 'react';

export interface VideoPlayerProps {
  /** A local URI, from `Files.getUri` or a picker. */
  uri: string;
  isPaused: boolean;
  accessibilityLabel: string;
  onError: () => void;
}

/** Fills its parent, letterboxes the video and shows the platform's playback controls. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
