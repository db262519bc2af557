export const PROGRESS_INTERVAL_MS = 100;

/** `stopped` follows `stop` or the next `play`. */
export type PlaybackEnd = 'completed' | 'stopped' | 'failed';

export interface PlaybackRequest {
  /** From `Files.getUri`. On iOS the path needs its extension, `.m4a` or `.wav`. */
  uri: string;
  positionMs: number;
  /** 1 is the recorded speed. The pitch is preserved. */
  speed: number;
  /** Called every PROGRESS_INTERVAL_MS while the audio plays. */
  onProgress(positionMs: number): void;
  /** Called exactly once, as the last event. */
  onEnd(reason: PlaybackEnd): void;
}

/** Plays one file at a time. Without a current playback, only `play` has an effect. */
export interface VoicePlayer {
  play(request: PlaybackRequest): void;
  pause(): void;
  resume(): void;
  seek(positionMs: number): void;
  setSpeed(speed: number): void;
  stop(): void;
}

/** The controls of one file. */
export type Playback = Omit<VoicePlayer, 'play'>;

/** Limits `startPlayback` to one file at a time, and drops the late events of an ended playback. */
export function createExclusivePlayer(
  startPlayback: (request: PlaybackRequest) => Playback
): VoicePlayer {
  let current: { request: PlaybackRequest; playback: Playback } | undefined;

  function endPlayback(reason: PlaybackEnd) {
    const ended = current;
    current = undefined;
    ended?.playback.stop();
    ended?.request.onEnd(reason);
  }

  return {
    play(request) {
      endPlayback('stopped');
      const isCurrent = () => current?.request === request;
      const playback = startPlayback({
        ...request,
        onProgress: positionMs => isCurrent() && request.onProgress(positionMs),
        onEnd: reason => isCurrent() && endPlayback(reason),
      });
      current = { request, playback };
    },
    pause: () => current?.playback.pause(),
    resume: () => current?.playback.resume(),
    seek: positionMs => current?.playback.seek(positionMs),
    setSpeed: speed => current?.playback.setSpeed(speed),
    stop: () => endPlayback('stopped'),
  };
}
