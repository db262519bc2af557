import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { useCurrentUser } from '../state/useSession';
import type { ColorName } from '../theme';
import type { SafetyTarget } from './safetyTarget';
import { useSafetySheet } from './useSafetySheet';

interface SafetyButtonProps extends SafetyTarget {
  color?: ColorName;
}

/** A header button with its own Block/Report sheet. It renders nothing for the current user. */
export function SafetyButton({ color, ...target }: SafetyButtonProps) {
  const { t } = useTranslation();
  const { openSafetySheet, safetySheet } = useSafetySheet();
  if (useCurrentUser().id === target.userId) return null;
  return (
    <>
      <IconButton
        icon={ShieldAlert}
        color={color}
        label={t('safety.blockOrReport')}
        onPress={() => openSafetySheet(target)}
      />
      {safetySheet}
    </>
  );
}
