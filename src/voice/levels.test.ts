import { createWaveform, getLatestLevels, resampleLevels } from './levels';

test('downsampling keeps the peak of each part', () => {
  expect(resampleLevels([1, 9, 2, 3, 0, 4], 3)).toEqual([9, 3, 4]);
});

test('upsampling repeats levels', () => {
  expect(resampleLevels([1, 9], 4)).toEqual([1, 1, 9, 9]);
});

test('the latest levels are padded with silence', () => {
  expect(getLatestLevels([5, 7], 4)).toEqual([0, 0, 5, 7]);
});

test('the latest levels omit the oldest', () => {
  expect(getLatestLevels([5, 7, 9], 2)).toEqual([7, 9]);
});

test('a quiet voice is normalized to the full height', () => {
  expect(Math.max(...createWaveform([0.1, 0.4, 0.2]))).toBe(100);
});

test('background noise is not amplified', () => {
  expect(Math.max(...createWaveform([0.02, 0.03]))).toBeLessThan(5);
});

test('a recording without levels has a flat waveform', () => {
  expect(new Set(createWaveform([]))).toEqual(new Set([0]));
});
