import { pick } from '@react-native-documents/picker';
import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';
import NativeMedia from './specs/NativeMedia';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('./specs/NativeMedia', () => ({ convertPhoto: jest.fn(), extractPoster: jest.fn() }));

const jpeg = { uri: 'file:///converted.jpg', bytes: 10, width: 1536, height: 2048 };
const photo = { uri: 'file:///a.heic', fileName: 'a.heic', type: 'image/heic', fileSize: 99 };
const video = { uri: 'file:///a.mp4', fileName: 'a.mp4', type: 'video/mp4', duration: 0 };

function pickFromGallery(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return mediaPicker.pickFromGallery({ maxCount: 2, allowsVideos: true });
}

beforeEach(() => {
  jest.mocked(NativeMedia.convertPhoto).mockResolvedValue(jpeg);
  jest.mocked(NativeMedia.extractPoster).mockResolvedValue(jpeg);
});

test('converts a HEIC photo to JPEG', async () => {
  expect(await pickFromGallery({ assets: [photo] })).toEqual([
    { ...jpeg, kind: 'image', name: 'a.jpg', mime: 'image/jpeg' },
  ]);
});

test('returns an undecodable photo as a file', async () => {
  jest.mocked(NativeMedia.convertPhoto).mockResolvedValue(null);

  expect(await pickFromGallery({ assets: [photo] })).toMatchObject([
    { kind: 'file', uri: photo.uri },
  ]);
});

test('adds a poster to a video, also to one shorter than a second', async () => {
  expect(await pickFromGallery({ assets: [video] })).toMatchObject([
    { kind: 'video', uri: video.uri, posterUri: jpeg.uri },
  ]);
});

test('returns at most maxCount items', async () => {
  expect(await pickFromGallery({ assets: [photo, photo, photo] })).toHaveLength(2);
});

test('returns nothing for a cancelled gallery', async () => {
  expect(await pickFromGallery({ didCancel: true })).toEqual([]);
});

test('rejects when the gallery fails', async () => {
  await expect(pickFromGallery({ errorCode: 'permission' })).rejects.toThrow('permission');
});

test('returns nothing for a cancelled file picker', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await mediaPicker.pickFiles()).toEqual([]);
});
