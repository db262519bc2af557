import { getJpegName, MAX_PHOTO_DIMENSION, type PickedFile } from '../../src/native/mediaPicker';

const MAX_POSTER_DIMENSION = 1280;
const JPEG_QUALITY = 0.8;

interface Size {
  width: number;
  height: number;
}

async function encodeJpeg(source: CanvasImageSource, size: Size, maxDimension: number) {
  const scale = Math.min(1, maxDimension / Math.max(size.width, size.height));
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no alpha channel, and transparent pixels would otherwise become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), bytes: jpeg.size, width, height };
}

export function describeFile(file: File): PickedFile {
  return {
    kind: 'file',
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || 'application/octet-stream',
    bytes: file.size,
  };
}

async function convertPhoto(file: File): Promise<PickedFile> {
  const bitmap = await createImageBitmap(file);
  const jpeg = await encodeJpeg(bitmap, bitmap, MAX_PHOTO_DIMENSION).finally(() => bitmap.close());
  return { ...jpeg, kind: 'image', name: getJpegName(file.name), mime: 'image/jpeg' };
}

async function describeVideo(file: File): Promise<PickedFile> {
  const description = describeFile(file);
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // `loadeddata` can fire before the first frame is drawable, whereas `seeked` cannot.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`${file.name} is not a playable video`));
    video.preload = 'auto';
    video.src = description.uri;
  });
  const size = { width: video.videoWidth, height: video.videoHeight };
  const poster = await encodeJpeg(video, size, MAX_POSTER_DIMENSION);
  // A recording whose header has no duration reports Infinity.
  const durationSec = Number.isFinite(video.duration) ? video.duration : undefined;
  return { ...description, ...size, kind: 'video', durationSec, posterUri: poster.uri };
}

/** Converts a photo or reads a video. Content that the browser cannot decode has the kind `file`. */
export function prepareMedia(file: File): Promise<PickedFile> {
  const prepareFile = file.type.startsWith('video/') ? describeVideo : convertPhoto;
  return prepareFile(file).catch(() => describeFile(file));
}
