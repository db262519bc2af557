import { useEffect, useRef } from 'react';

import type { VideoPlayerProps } from '../../src/native/videoPlayer';

const videoStyle = { width: '100%', height: '100%', objectFit: 'contain' } as const;

export function VideoPlayer({ uri, isPaused, accessibilityLabel, onError }: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // A refused autoplay leaves the Play control, and a decoding failure also raises `error`.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      src={uri}
      aria-label={accessibilityLabel}
      onError={onError}
      style={videoStyle}
      controls
      playsInline
    />
  );
}
