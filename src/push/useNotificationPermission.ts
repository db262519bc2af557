import { useEffect } from 'react';

import { useNativeModules } from '../native/NativeModulesContext';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { updatePermission } from './notificationPermission';

/** Returns the permission's status, which is checked on mount and on return to the foreground. */
export function useNotificationPermission() {
  const { permissions } = useNativeModules();
  const { store } = useServices();
  useEffect(() => updatePermission(permissions, store, 'check'), [permissions, store]);

  return {
    status: useAppSelector(state => state.push.permissionStatus),
    openSettings: (): void => void permissions.openSettings('notifications'),
  };
}
