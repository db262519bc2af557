import { formatDuration, formatFileDetails, formatFileSize } from './formats';

test.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1 KB'],
  [38_000, '37 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [4_404_019, '4.2 MB'],
  [100 * 1024 * 1024, '100 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [0.2, '0:01'],
  [59.6, '1:00'],
  [125, '2:05'],
])('formats %d seconds as %s', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

test.each([
  ['แบบชั้น 2 (แก้ไข) 100%.pdf', 'PDF · 1 KB'],
  ['backup.tar.gz', 'GZ · 1 KB'],
  ['README', '1 KB'],
  ['.env', '1 KB'],
])('describes %s as %s', (fileName, expected) => {
  expect(formatFileDetails(fileName, 1024)).toBe(expected);
});
