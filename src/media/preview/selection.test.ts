import { LIMITS } from '../../api/limits';
import type { PickedFile } from '../../native/mediaPicker';
import { extendSelection } from './selection';

const PHOTO: PickedFile = {
  uri: 'file:///a.jpg',
  name: 'a.jpg',
  mime: 'image/jpeg',
  bytes: 1,
  kind: 'image',
};

test.each([
  ['too_large', { bytes: LIMITS.fileMaxBytes + 1 }],
  ['empty', { bytes: 0 }],
  ['video_too_long', { kind: 'video', durationSec: LIMITS.videoMaxSeconds + 1 }],
] as const)('refuses a file as %s and keeps the others', (reason, overrides) => {
  expect(extendSelection([], [{ ...PHOTO, ...overrides, name: 'refused' }, PHOTO])).toEqual({
    files: [PHOTO],
    refusals: [{ name: 'refused', reason }],
  });
});

test('accepts a video at both limits', () => {
  const video: PickedFile = {
    ...PHOTO,
    kind: 'video',
    bytes: LIMITS.fileMaxBytes,
    durationSec: LIMITS.videoMaxSeconds,
  };
  expect(extendSelection([], [video]).files).toEqual([video]);
});

test('refuses the files beyond the limit of one message', () => {
  const selectedFiles = Array<PickedFile>(LIMITS.attachmentMaxCount - 1).fill(PHOTO);
  const { files, refusals } = extendSelection(selectedFiles, [
    PHOTO,
    { ...PHOTO, name: 'last.jpg' },
  ]);
  expect(files).toHaveLength(LIMITS.attachmentMaxCount);
  expect(refusals).toEqual([{ name: 'last.jpg', reason: 'too_many' }]);
});
