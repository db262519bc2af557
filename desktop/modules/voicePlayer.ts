import {
  createExclusivePlayer,
  PROGRESS_INTERVAL_MS,
  type Playback,
  type PlaybackRequest,
} from '../../src/native/voicePlayer';

function startPlayback({ uri, positionMs, speed, onProgress, onEnd }: PlaybackRequest): Playback {
  const audio = new Audio(uri);
  audio.onended = () => onEnd('completed');
  audio.onerror = () => onEnd('failed');
  const timer = setInterval(() => {
    if (!audio.paused) {
      onProgress(Math.round(audio.currentTime * 1000));
    }
  }, PROGRESS_INTERVAL_MS);

  const playback: Playback = {
    pause: () => audio.pause(),
    resume() {
      // A pause before the audio has started rejects with AbortError.
      audio.play().catch((error: DOMException) => error.name !== 'AbortError' && onEnd('failed'));
    },
    seek(targetMs) {
      audio.currentTime = targetMs / 1000;
    },
    setSpeed(playbackRate) {
      audio.playbackRate = playbackRate;
    },
    stop() {
      clearInterval(timer);
      audio.pause();
    },
  };
  playback.seek(positionMs);
  playback.setSpeed(speed);
  playback.resume();
  return playback;
}

export const createVoicePlayer = () => createExclusivePlayer(startPlayback);
