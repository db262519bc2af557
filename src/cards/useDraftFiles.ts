import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useErrorToast } from '../components/useErrorToast';
import { useStableCallback } from '../components/useStableCallback';
import { translateErrorCode } from '../i18n/errors';
import type { FilePath } from '../native/files';
import type { PickedFile } from '../native/mediaPicker';
import { useNativeModules } from '../native/NativeModulesContext';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { getFileErrorCode } from '../transfers/fileLimits';
import { getExtension, type StagedFile } from '../transfers/stagedFile';
import { convertFileError } from '../transfers/transferClient';
import { formDraftChanged, type FormDraft } from './formDraftsSlice';

function getFileDetails({ name, mime, bytes, kind, width, height }: PickedFile | StagedFile) {
  return { name, mime, bytes, kind, width, height };
}

/**
 * The files of a form, copied out of the picker's temporary directory to survive a restart. A new
 * draft starts with copies of `initialFiles`.
 */
export function useDraftFiles(key: string, maxCount: number, initialFiles: StagedFile[] = []) {
  const { t } = useTranslation();
  const { files: fileSystem, mediaPicker } = useNativeModules();
  const { store } = useServices();
  const showError = useErrorToast();
  const files = useAppSelector(state => state.formDrafts[key]?.files) ?? [];
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const [pendingCount, setPendingCount] = useState(0);

  function getFiles() {
    return store.getState().formDrafts[key]?.files ?? [];
  }

  function updateDraft(changes: FormDraft) {
    store.dispatch(formDraftChanged({ key, ...changes }));
  }

  async function addFile(file: PickedFile) {
    const { uri, name } = file;
    const errorCode = getFileErrorCode(file);
    if (errorCode) return setRefusalMessage(`${name}: ${translateErrorCode(errorCode, t)}`);
    if (getFiles().length >= maxCount)
      return setRefusalMessage(t('cards.form.tooManyFiles', { limit: maxCount }));
    const path: FilePath = `staging/draft-${createUuid()}${getExtension(name)}`;
    await fileSystem.stage(uri, path);
    const sha256 = await fileSystem.computeSha256(path);
    updateDraft({
      files: [...getFiles(), { ...getFileDetails(file), path, sha256 }],
    });
  }

  async function addFiles(pickedFiles: PickedFile[]) {
    setRefusalMessage(undefined);
    setPendingCount(count => count + 1);
    try {
      for (const file of pickedFiles) await addFile(file);
    } catch (cause) {
      showError(convertFileError(cause));
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  function removeFile({ path }: StagedFile) {
    setRefusalMessage(undefined);
    updateDraft({ files: getFiles().filter(file => file.path !== path) });
    fileSystem
      .remove(path)
      .catch((error: unknown) => console.warn(`${path} was not removed`, error));
  }

  function convertToPickedFiles(stagedFiles: StagedFile[]): Promise<PickedFile[]> {
    return Promise.all(
      stagedFiles.map(async file => ({
        ...getFileDetails(file),
        uri: await fileSystem.getUri(file.path),
      }))
    );
  }

  const restoreFiles = useStableCallback(() => {
    const draft = store.getState().formDrafts[key];
    if (draft?.isCapturing) {
      updateDraft({ isCapturing: false });
      mediaPicker.recoverCapture().then(addFiles, showError);
    } else if (!draft?.files && initialFiles.length > 0) {
      convertToPickedFiles(initialFiles).then(addFiles, showError);
    }
  });
  useEffect(restoreFiles, [restoreFiles]);

  return {
    files,
    maxCount,
    refusalMessage,
    isAdding: pendingCount > 0,
    addFiles,
    removeFile,
    setCapturing: (isCapturing: boolean) => updateDraft({ isCapturing }),
    getPickedFiles: () => convertToPickedFiles(getFiles()),
  };
}

export type DraftFiles = ReturnType<typeof useDraftFiles>;
