import { LIMITS } from '../../api/limits';
import type { PickedFile } from '../../native/mediaPicker';
import type { RejectedFile } from '../../native/shareTarget';
import { getFileErrorCode } from '../../transfers/fileLimits';

export interface Refusal {
  name: string;
  reason: RejectedFile['reason'] | 'empty';
}

/** The files that can be sent in one message, and those that the last addition left out. */
export interface Selection {
  files: PickedFile[];
  refusals: Refusal[];
}

const REFUSAL_REASONS = {
  file_too_large: 'too_large',
  file_empty: 'empty',
  video_too_long: 'video_too_long',
} as const;

export function extendSelection(selectedFiles: PickedFile[], addedFiles: PickedFile[]): Selection {
  const files = [...selectedFiles];
  const refusals: Refusal[] = [];
  for (const file of addedFiles) {
    const errorCode = getFileErrorCode(file);
    if (errorCode) {
      refusals.push({ name: file.name, reason: REFUSAL_REASONS[errorCode] });
    } else if (files.length >= LIMITS.attachmentMaxCount) {
      refusals.push({ name: file.name, reason: 'too_many' });
    } else {
      files.push(file);
    }
  }
  return { files, refusals };
}
