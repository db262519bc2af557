import type { VoicePlayer } from '../native/voicePlayer';

const SPEEDS = [1, 1.5, 2];

export interface Playback {
  /** Identifies the message or the unsent recording. */
  key: string;
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionMs: number;
  speed: number;
}

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;

/** Holds the one playback of a room outside its rows, which the list recycles while scrolling. */
export function createPlaybackStore(player: VoicePlayer) {
  const listeners = new Set<() => void>();
  let playback: Playback | undefined;
  let speed = 1;

  function setPlayback(nextPlayback: Playback | undefined) {
    playback = nextPlayback;
    listeners.forEach(listener => listener());
  }

  function updatePlayback(changes: Partial<Playback>) {
    if (playback) setPlayback({ ...playback, ...changes });
  }

  function stop() {
    if (!playback) return;
    player.stop();
    setPlayback(undefined);
  }

  async function start(key: string, loadUri: () => Promise<string>) {
    stop();
    const request: Playback = { key, status: 'loading', positionMs: 0, speed };
    setPlayback(request);
    const uri = await loadUri().catch(() => undefined);
    if (playback !== request) return;
    if (uri === undefined) return updatePlayback({ status: 'failed' });
    updatePlayback({ status: 'playing' });
    player.play({
      uri,
      positionMs: 0,
      speed,
      onProgress: positionMs => updatePlayback({ positionMs }),
      onEnd: reason =>
        setPlayback(reason === 'failed' ? { ...request, status: 'failed' } : undefined),
    });
  }

  return {
    getPlayback: () => playback,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Starts, pauses or resumes `key`. While `loadUri` is pending, it cancels the start. */
    toggle(key: string, loadUri: () => Promise<string>) {
      const status = playback?.key === key ? playback.status : undefined;
      if (status === 'playing') {
        player.pause();
        updatePlayback({ status: 'paused' });
      } else if (status === 'paused') {
        player.resume();
        updatePlayback({ status: 'playing' });
      } else if (status === 'loading') {
        stop();
      } else {
        void start(key, loadUri);
      }
    },
    seek(positionMs: number) {
      player.seek(positionMs);
      updatePlayback({ positionMs });
    },
    /** The speed also applies to later playbacks. */
    cycleSpeed() {
      speed = SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1;
      player.setSpeed(speed);
      updatePlayback({ speed });
    },
    stop,
  };
}
