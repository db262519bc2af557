import {
  createExclusivePlayer,
  type PlaybackRequest,
  type VoicePlayer,
} from '../../src/native/voicePlayer';

export interface FakeVoicePlayer extends VoicePlayer {
  /** Null while nothing is loaded. A test calls its `onProgress` and `onEnd`. */
  current: (PlaybackRequest & { isPaused: boolean }) | null;
}

export function createFakeVoicePlayer(): FakeVoicePlayer {
  const player: FakeVoicePlayer = {
    current: null,
    ...createExclusivePlayer(request => {
      const state = { ...request, isPaused: false };
      player.current = state;
      return {
        pause: () => (state.isPaused = true),
        resume: () => (state.isPaused = false),
        seek: positionMs => (state.positionMs = positionMs),
        setSpeed: speed => (state.speed = speed),
        stop: () => (player.current = null),
      };
    }),
  };
  return player;
}
