import { ApiError } from '../api/errors';
import { LIMITS } from '../api/limits';
import type { PickedFile } from '../native/mediaPicker';

/** Returns the code with which the server would refuse `file`, if any. */
export function getFileErrorCode({ bytes, durationSec = 0 }: PickedFile) {
  if (bytes === 0) {
    return 'file_empty';
  }
  if (bytes > LIMITS.fileMaxBytes) {
    return 'file_too_large';
  }
  return Math.round(durationSec) > LIMITS.videoMaxSeconds ? 'video_too_long' : undefined;
}

export function assertWithinLimits(files: PickedFile[]) {
  if (files.length > LIMITS.attachmentMaxCount) {
    const message = `${files.length} files exceed the limit of ${LIMITS.attachmentMaxCount}`;
    throw new ApiError({ code: 'too_many', message });
  }
  for (const file of files) {
    const code = getFileErrorCode(file);
    if (code) {
      throw new ApiError({ code, message: `file ${file.name} is outside the upload limits` });
    }
  }
}
