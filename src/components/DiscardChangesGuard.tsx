import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
}

/** Asks before the screen is left by the back button, a swipe or Android Back. */
export const DiscardChangesGuard = memo(function DiscardChangesGuard({
  hasChanges,
}: DiscardChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      visible={hasChanges && blockedAction !== undefined}
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      destructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
});
