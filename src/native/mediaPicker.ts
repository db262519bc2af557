export const MAX_PHOTO_DIMENSION = 2048;

/** A temporary file. Pass `uri` to `Files.stage` to keep it beyond this launch. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  bytes: number;
}

export interface PickedFile extends LocalFile {
  /** `file` is unmodified content, whatever its type. */
  kind: 'image' | 'video' | 'file';
  /** Of the upright image or video. */
  width?: number;
  height?: number;
  durationSec?: number;
  /** A temporary JPEG of one frame. Absent when the device cannot decode the video. */
  posterUri?: string;
}

/**
 * A photo from the camera or the gallery is a JPEG of at most MAX_PHOTO_DIMENSION pixels per side.
 * A cancelled picker resolves an empty array, and a failed one rejects. Request the `camera` or
 * `photos` permission first. No method enforces the server's size or duration limits.
 */
export interface MediaPicker {
  capture(mediaType: 'photo' | 'video'): Promise<PickedFile[]>;
  pickFromGallery(options: { maxCount: number; allowsVideos: boolean }): Promise<PickedFile[]>;
  /** Every result has the kind `file` and keeps its full resolution. */
  pickFiles(): Promise<PickedFile[]>;
}

/** Returns `fileName` with the extension of a JPEG. */
export function getJpegName(fileName: string): string {
  return `${fileName.replace(/\.[^.]+$/, '')}.jpg`;
}
