import pLimit from 'p-limit';
import { createSound } from 'react-native-nitro-sound';

import {
  createExclusivePlayer,
  PROGRESS_INTERVAL_MS,
  type Playback,
  type PlaybackRequest,
} from '../voicePlayer';

function startPlayback({ uri, positionMs, speed, onProgress, onEnd }: PlaybackRequest): Playback {
  const sound = createSound();
  // The library runs each command on any thread, and rejects one that precedes the start.
  const limit = pLimit(1);
  const enqueue = (command: () => Promise<unknown>) =>
    void limit(command).catch(() => onEnd('failed'));
  let currentSpeed = speed;
  let isPaused = false;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / 1000);
  sound.addPlaybackEndListener(() => onEnd('completed'));
  sound.addPlayBackListener(({ currentPosition }) => {
    // While a command is pending, the position can be the one before a seek.
    if (limit.activeCount + limit.pendingCount === 0) {
      onProgress(Math.round(currentPosition));
    }
  });
  const applySpeed = () => enqueue(() => sound.setPlaybackSpeed(currentSpeed));
  const seek = (targetMs: number) => enqueue(() => sound.seekToPlayer(targetMs));

  enqueue(() => sound.startPlayer(uri));
  seek(positionMs);
  applySpeed();

  return {
    pause() {
      isPaused = true;
      enqueue(() => sound.pausePlayer());
    },
    resume() {
      isPaused = false;
      enqueue(() => sound.resumePlayer());
      applySpeed();
    },
    seek,
    setSpeed(value) {
      currentSpeed = value;
      // Setting the speed resumes Android's MediaPlayer.
      if (!isPaused) {
        applySpeed();
      }
    },
    stop() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      enqueue(() => sound.stopPlayer());
    },
  };
}

export const createVoicePlayer = () => createExclusivePlayer(startPlayback);
