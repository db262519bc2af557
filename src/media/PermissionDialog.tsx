import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { useNativeModules } from '../native/NativeModulesContext';

export type MediaPermission = 'camera' | 'microphone' | 'photos';

interface PermissionDialogProps {
  visible: boolean;
  permission: MediaPermission;
  onClose: () => void;
}

/** Explains a denied permission and links to the system settings. */
export function PermissionDialog({ visible, permission, onClose }: PermissionDialogProps) {
  const { t } = useTranslation();
  const { permissions } = useNativeModules();

  function openSettings() {
    onClose();
    void permissions.openSettings(permission);
  }

  return (
    <Dialog
      visible={visible}
      title={t(`media.permission.${permission}.title`)}
      message={t(`media.permission.${permission}.message`)}
      onClose={onClose}
    >
      <Button label={t('media.permission.openSettings')} onPress={openSettings} />
      <Button variant="text" label={t('media.permission.dismiss')} onPress={onClose} />
    </Dialog>
  );
}
