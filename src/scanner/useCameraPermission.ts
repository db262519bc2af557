import { useEffect, useState } from 'react';

import { useIsAppActive } from '../components/useIsAppActive';
import { useNativeModules } from '../native/NativeModulesContext';
import type { PermissionStatus } from '../native/permissions';

/** Requests the camera on mount. `status` is undefined until the user has answered. */
export function useCameraPermission() {
  const { permissions } = useNativeModules();
  const isForeground = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    void permissions.request('camera').then(setStatus);
  }, [permissions]);

  // Only a grant is applied, because Android's `check` reports `blocked` as `denied`.
  useEffect(() => {
    if (!isForeground) return;
    void permissions.check('camera').then(result => result === 'granted' && setStatus(result));
  }, [permissions, isForeground]);

  return {
    status,
    requestPermission: () => void permissions.request('camera').then(setStatus),
    openSettings: () => void permissions.openSettings('camera'),
  };
}
