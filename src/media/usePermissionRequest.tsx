import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useNativeModules } from '../native/NativeModulesContext';
import { PermissionDialog, type MediaPermission } from './PermissionDialog';

/** Requests a permission and explains a refusal. The caller renders `permissionDialog`. */
export function usePermissionRequest() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { permissions } = useNativeModules();
  const [denial, setDenial] = useState<{ permission: MediaPermission; visible: boolean }>();

  async function requestPermission(permission: MediaPermission): Promise<boolean> {
    const status = await permissions.request(permission);
    if (status === 'granted') return true;
    if (status === 'unavailable' && permission !== 'photos') {
      showToast(t(`media.permission.${permission}Unavailable`));
    } else {
      setDenial({ permission, visible: true });
    }
    return false;
  }

  const permissionDialog = denial && (
    <PermissionDialog {...denial} onClose={() => setDenial({ ...denial, visible: false })} />
  );
  return { requestPermission, permissionDialog };
}
