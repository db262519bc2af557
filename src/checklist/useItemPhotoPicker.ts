import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { formDraftChanged, formDraftCleared } from '../cards/formDraftsSlice';
import { useToast } from '../components/Toast';
import { useErrorToast } from '../components/useErrorToast';
import { useStableCallback } from '../components/useStableCallback';
import { useMediaPicker } from '../media/useMediaPicker';
import { useNativeModules } from '../native/NativeModulesContext';
import { useServices } from '../state/ServicesContext';
import { useTickItem } from '../work/useChecklist';

/**
 * Picks a photo and ticks `itemId` with it. A photo during whose capture Android ended the process
 * ticks its item at the next mount, unless the run `runId` has ended.
 */
export function useItemPhotoPicker(roomId: string, runId: string, itemId: string | undefined) {
  const { t } = useTranslation();
  const { mediaPicker } = useNativeModules();
  const { store } = useServices();
  const showToast = useToast();
  const showError = useErrorToast();
  const tickItem = useTickItem(roomId);
  const key = `checklistPhoto/${runId}`;

  async function recoverPhoto() {
    const capturedItemId = store.getState().formDrafts[key]?.capturedItemId;
    if (!capturedItemId) return;
    store.dispatch(formDraftCleared(key));
    const [photo] = await mediaPicker.recoverCapture();
    if (!photo) return;
    await tickItem.mutateAsync({ itemId: capturedItemId, done: true, photo });
    showToast(t('checklist.item.photoRecovered'));
  }

  const startRecovery = useStableCallback(() => void recoverPhoto().catch(showError));
  useEffect(startRecovery, [startRecovery]);

  return useMediaPicker({
    maxCount: 1,
    allowsVideos: false,
    onPicked: ([photo]) => {
      if (itemId) tickItem.mutateAsync({ itemId, done: true, photo }).catch(showError);
    },
    onCapturingChange: isCapturing =>
      store.dispatch(
        isCapturing ? formDraftChanged({ key, capturedItemId: itemId }) : formDraftCleared(key)
      ),
  });
}
