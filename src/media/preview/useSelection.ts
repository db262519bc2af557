import { useState } from 'react';

import type { PickedFile } from '../../native/mediaPicker';
import { extendSelection, type Refusal } from './selection';

export function useSelection(initialFiles: PickedFile[], initialRefusals: Refusal[] = []) {
  const [selection, setSelection] = useState(() => {
    const { files, refusals } = extendSelection([], initialFiles);
    return { files, refusals: [...initialRefusals, ...refusals] };
  });

  function addFiles(addedFiles: PickedFile[]) {
    setSelection(({ files }) => extendSelection(files, addedFiles));
  }

  function removeFile(removedFile: PickedFile) {
    setSelection(({ files, refusals }) => ({
      refusals,
      files: files.filter(file => file !== removedFile),
    }));
  }
  return { ...selection, addFiles, removeFile };
}
