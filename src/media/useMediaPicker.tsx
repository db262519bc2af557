import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import type { PickedFile } from '../native/mediaPicker';
import { useNativeModules } from '../native/NativeModulesContext';
import type { MediaPermission } from './PermissionDialog';
import { usePermissionRequest } from './usePermissionRequest';

export type MediaSource = 'photoCamera' | 'videoCamera' | 'gallery' | 'files';

const REQUIRED_PERMISSIONS: Partial<Record<MediaSource, MediaPermission>> = {
  photoCamera: 'camera',
  videoCamera: 'camera',
  gallery: 'photos',
};

interface MediaPickerOptions {
  /** The limit of one gallery selection. */
  maxCount: number;
  allowsVideos: boolean;
  /** Not called for a cancelled picker. */
  onPicked: (files: PickedFile[]) => void;
  /** Called when the photo camera opens and closes. Android can end the process in between. */
  onCapturingChange?: (isCapturing: boolean) => void;
}

/** Requests a source's permission and opens its picker. The caller renders `permissionDialog`. */
export function useMediaPicker({
  maxCount,
  allowsVideos,
  onPicked,
  onCapturingChange,
}: MediaPickerOptions) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mediaPicker } = useNativeModules();
  const { requestPermission, permissionDialog } = usePermissionRequest();

  function capturePhoto() {
    onCapturingChange?.(true);
    return mediaPicker.capture('photo').finally(() => onCapturingChange?.(false));
  }

  const pickers: Record<MediaSource, () => Promise<PickedFile[]>> = {
    photoCamera: capturePhoto,
    videoCamera: () => mediaPicker.capture('video'),
    gallery: () => mediaPicker.pickFromGallery({ maxCount, allowsVideos }),
    files: () => mediaPicker.pickFiles(),
  };

  async function openPicker(source: MediaSource) {
    const permission = REQUIRED_PERMISSIONS[source];
    if (permission && !(await requestPermission(permission))) return;
    const files = await pickers[source]();
    if (files.length > 0) onPicked(files);
  }

  function pickMedia(source: MediaSource) {
    openPicker(source).catch(() => showToast(t('media.pickFailed')));
  }

  return { pickMedia, permissionDialog };
}
