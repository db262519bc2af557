import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import { LIMITS } from '../../api/limits';
import { getJpegName, type MediaPicker, type PickedFile } from '../mediaPicker';
import { toSourcePath } from './fileSystem';
import { takeInterruptedPhoto, trackCapture } from './interruptedCapture';
import NativeMedia from './specs/NativeMedia';

const DEFAULT_MIME = 'application/octet-stream';
const DEFAULT_NAME = 'file';

/** The default quality, 'high', can exceed `fileMaxBytes`. Android treats 'medium' as 'low'. */
const VIDEO_OPTIONS = { durationLimit: LIMITS.videoMaxSeconds, videoQuality: 'medium' } as const;

/** The picker's own resizing keeps PNG and other formats, so NativeMedia converts instead. */
async function prepareAsset(asset: Asset): Promise<PickedFile> {
  const original: PickedFile = {
    kind: 'file',
    uri: asset.uri!,
    name: asset.fileName ?? DEFAULT_NAME,
    mime: asset.type ?? DEFAULT_MIME,
    bytes: asset.fileSize ?? 0,
  };
  if (asset.duration !== undefined) {
    const poster = await NativeMedia.extractPoster(original.uri);
    const { width, height } = poster ?? asset;
    const durationSec = asset.duration;
    return { ...original, kind: 'video', width, height, durationSec, posterUri: poster?.uri };
  }
  const jpeg = await NativeMedia.convertPhoto(original.uri);
  if (!jpeg) {
    return original;
  }
  return { ...jpeg, kind: 'image', name: getJpegName(original.name), mime: 'image/jpeg' };
}

/** Processes one asset at a time, since each decoded photo takes tens of megabytes. */
async function prepareAssets(response: ImagePickerResponse, maxCount: number) {
  if (response.errorCode) {
    throw new Error(`image picker failed with ${response.errorCode}: ${response.errorMessage}`);
  }
  const pickedFiles: PickedFile[] = [];
  // Android's picker ignores `selectionLimit` before version 13.
  for (const asset of response.assets?.slice(0, maxCount) ?? []) {
    pickedFiles.push(await prepareAsset(asset));
  }
  return pickedFiles;
}

/** A provider can report no size, in which case a local copy is measured. */
async function prepareDocument(document: DocumentPickerResponse): Promise<PickedFile> {
  const { uri, name, type, size } = document;
  const file = { kind: 'file', name: name ?? DEFAULT_NAME, mime: type ?? DEFAULT_MIME } as const;
  if (size !== null) {
    return { ...file, uri, bytes: size };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`document ${file.name} could not be copied: ${copy.copyError}`);
  }
  return { ...file, uri: copy.localUri, bytes: (await stat(toSourcePath(copy.localUri))).size };
}

export const mediaPicker: MediaPicker = {
  capture: mediaType =>
    trackCapture(async () => prepareAssets(await launchCamera({ mediaType, ...VIDEO_OPTIONS }), 1)),
  async recoverCapture() {
    const photo = await takeInterruptedPhoto();
    return photo ? [await prepareAsset(photo)] : [];
  },
  async pickFromGallery({ maxCount, allowsVideos }) {
    const response = await launchImageLibrary({
      mediaType: allowsVideos ? 'mixed' : 'photo',
      selectionLimit: maxCount,
      // Makes iOS export H.264 instead of HEVC, which older Android phones cannot play.
      assetRepresentationMode: 'compatible',
    });
    return prepareAssets(response, maxCount);
  },
  async pickFiles() {
    try {
      const documents = await pick({ mode: 'import', allowMultiSelection: true });
      return await Promise.all(documents.map(prepareDocument));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};
