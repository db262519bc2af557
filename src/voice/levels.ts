import type { Voice } from '../api/types';

export const MAX_WAVEFORM_LEVEL = 100;
const WAVEFORM_LENGTH = 48;
/** Limits the gain, so that the noise of a silent recording does not look like speech. */
const MIN_PEAK_LEVEL = 0.25;

/** Returns `count` levels, each the maximum of its part of `levels`. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.floor(((index + 1) * levels.length) / count);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}

/** Returns the last `count` levels, padded with silence at the start. */
export function getLatestLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => levels[levels.length - count + index] ?? 0);
}

/** Converts the recorder's levels, from 0 to 1, to a waveform that is normalized to its peak. */
export function createWaveform(levels: number[]): Voice['waveform'] {
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);
  // Squaring spreads speech, which occupies the upper part of the decibel scale.
  return resampleLevels(levels, WAVEFORM_LENGTH).map(level =>
    Math.round((level / peakLevel) ** 2 * MAX_WAVEFORM_LEVEL)
  );
}
