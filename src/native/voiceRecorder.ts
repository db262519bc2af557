import type { LocalFile } from './mediaPicker';

export const LEVEL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

/** AAC in MP4 (`voice.m4a`), or PCM WAV (`voice.wav`) from a browser without an AAC encoder. */
export interface RecordedVoice extends LocalFile {
  durationMs: number;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** The loudness, from 0 to 1. */
  level: number;
}

/** Both methods release the microphone and end the progress events. Call one of them, once. */
export interface Recording {
  /** Rejects when nothing was recorded, as can happen within the first second. */
  stop(): Promise<RecordedVoice>;
  cancel(): Promise<void>;
}

export interface VoiceRecorder {
  /**
   * Request the `microphone` permission first, and stop playback and any other recording. Rejects
   * when the microphone is unavailable. Calls `onProgress` every LEVEL_INTERVAL_MS, and enforces no
   * duration limit.
   */
  start(onProgress: (progress: RecordingProgress) => void): Promise<Recording>;
}

/** Maps decibels relative to full scale to a level from 0 to 1. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
