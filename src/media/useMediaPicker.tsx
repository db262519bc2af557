import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import type { PickedFile } from '../native/mediaPicker';
import { useNativeModules } from '../native/NativeModulesContext';
import { PermissionDialog, type MediaPermission } from './PermissionDialog';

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
}

/** Requests a source's permission and opens its picker. The caller renders `permissionDialog`. */
export function useMediaPicker({ maxCount, allowsVideos, onPicked }: MediaPickerOptions) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mediaPicker, permissions } = useNativeModules();
  const [denial, setDenial] = useState<{ permission: MediaPermission; visible: boolean }>();

  const pickers: Record<MediaSource, () => Promise<PickedFile[]>> = {
    photoCamera: () => mediaPicker.capture('photo'),
    videoCamera: () => mediaPicker.capture('video'),
    gallery: () => mediaPicker.pickFromGallery({ maxCount, allowsVideos }),
    files: () => mediaPicker.pickFiles(),
  };

  async function requestAccess(permission: MediaPermission): Promise<boolean> {
    const status = await permissions.request(permission);
    if (status === 'granted') return true;
    if (status === 'unavailable' && permission === 'camera') {
      showToast(t('media.permission.cameraUnavailable'));
    } else {
      setDenial({ permission, visible: true });
    }
    return false;
  }

  async function openPicker(source: MediaSource) {
    const permission = REQUIRED_PERMISSIONS[source];
    if (permission && !(await requestAccess(permission))) return;
    const files = await pickers[source]();
    if (files.length > 0) onPicked(files);
  }

  function pickMedia(source: MediaSource) {
    openPicker(source).catch(() => showToast(t('media.pickFailed')));
  }

  const permissionDialog = denial && (
    <PermissionDialog {...denial} onClose={() => setDenial({ ...denial, visible: false })} />
  );
  return { pickMedia, permissionDialog };
}
