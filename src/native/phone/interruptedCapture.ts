import { CachesDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import type { Asset } from 'react-native-image-picker';

import { toFileUri } from './fileSystem';
import { appStorage } from './storage';

const STARTED_AT_KEY = 'captureStartedAtMs';

/**
 * On Android, react-native-image-picker creates this empty file for the camera app to fill. It
 * holds the path only in memory, and ignores a result that reaches a new process.
 */
const PHOTO_NAME_PATTERN = /^rn_image_picker_lib_temp_.+\.jpg$/;

/** Some file systems round modification times down to a second. */
const MTIME_RESOLUTION_MS = 1000;

/** Runs `capture` under a stored marker, which remains only if the process ends meanwhile. */
export async function trackCapture<Result>(capture: () => Promise<Result>): Promise<Result> {
  await appStorage.setItem(STARTED_AT_KEY, String(Date.now()));
  try {
    return await capture();
  } finally {
    await appStorage.removeItem(STARTED_AT_KEY);
  }
}

/** Returns, once, the photo of a tracked capture that did not finish. */
export async function takeInterruptedPhoto(): Promise<Asset | undefined> {
  const startedAtMs = await appStorage.getItem(STARTED_AT_KEY);
  if (!startedAtMs) {
    return undefined;
  }
  await appStorage.removeItem(STARTED_AT_KEY);

  const [photo] = (await readDir(CachesDirectoryPath))
    .filter(({ name }) => PHOTO_NAME_PATTERN.test(name))
    .filter(({ mtime }) => Number(mtime) > Number(startedAtMs) - MTIME_RESOLUTION_MS)
    .sort((first, second) => Number(first.mtime) - Number(second.mtime));
  // The file stays empty when the user leaves the camera without a photo.
  if (!photo?.size) {
    return undefined;
  }
  const { path, name, size } = photo;
  return { uri: toFileUri(path), fileName: name, type: 'image/jpeg', fileSize: size };
}
