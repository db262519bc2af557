import { keepLocalCopy, pick, type DocumentPickerResponse } from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';
import NativeMedia from './specs/NativeMedia';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async (path: string) => ({ size: path === '/caches/file' ? 42 : 0 }),
}));
jest.mock('./interruptedCapture', () => ({ trackCapture: (capture: () => unknown) => capture() }));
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

test('limits the duration and quality of a recording', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  await mediaPicker.capture('video');

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'video',
    durationLimit: 180,
    videoQuality: 'medium',
  });
});

describe('a document without a size', () => {
  const sourceUri = 'content://drive/1';

  beforeEach(() => {
    const document = { uri: sourceUri, name: 'plan.pdf', size: null } as DocumentPickerResponse;
    jest.mocked(pick).mockResolvedValue([document]);
  });

  test('is measured from a local copy', async () => {
    const localUri = 'file:///caches/file';
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'success', sourceUri, localUri }]);

    expect(await mediaPicker.pickFiles()).toMatchObject([
      { uri: localUri, name: 'plan.pdf', bytes: 42 },
    ]);
  });

  test('rejects when the copy fails', async () => {
    const copyError = 'provider is offline';
    jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri, copyError }]);

    await expect(mediaPicker.pickFiles()).rejects.toThrow(copyError);
  });
});
