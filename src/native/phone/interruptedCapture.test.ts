import { readDir, type ReadDirResItemT } from '@dr.pogodin/react-native-fs';

import { takeInterruptedPhoto, trackCapture } from './interruptedCapture';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readDir: jest.fn() }));
jest.mock('./storage', () => ({
  appStorage: jest.requireActual('../../../dev/fakes/storage').createFakeStorage(),
}));

const STARTED_AT_MS = 1_800_000_000_000;

function createPhoto(id: string, offsetSec: number, size = 2000) {
  const name = `rn_image_picker_lib_temp_${id}.jpg`;
  const mtime = new Date(STARTED_AT_MS + offsetSec * 1000);
  return { name, path: `/cache/${name}`, size, mtime } as ReadDirResItemT;
}

function interruptCapture(cachedFiles: ReadDirResItemT[]) {
  jest.mocked(readDir).mockResolvedValue(cachedFiles);
  return new Promise(resolve => void trackCapture(() => new Promise(resolve)));
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(STARTED_AT_MS));

test('recovers the photo of the interrupted capture, not an earlier or a later one', async () => {
  const photo = createPhoto('interrupted', 20);
  await interruptCapture([createPhoto('later', 90), createPhoto('earlier', -60), photo]);

  expect(await takeInterruptedPhoto()).toMatchObject({ uri: `file://${photo.path}` });
});

test('recovers a photo once', async () => {
  await interruptCapture([createPhoto('interrupted', 20)]);
  await takeInterruptedPhoto();

  expect(await takeInterruptedPhoto()).toBeUndefined();
});

test('recovers nothing when the camera was closed without a photo', async () => {
  await interruptCapture([createPhoto('empty', 0, 0), createPhoto('later', 90)]);

  expect(await takeInterruptedPhoto()).toBeUndefined();
});

test('recovers nothing after a capture that finished', async () => {
  jest.mocked(readDir).mockResolvedValue([createPhoto('finished', 20)]);
  await trackCapture(async () => undefined);

  expect(await takeInterruptedPhoto()).toBeUndefined();
});
