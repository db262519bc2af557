import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { useCloseSheet } from '../components/Sheet';
import { useCurrentUser } from '../state/useSession';
import { useProfile } from '../users/useProfiles';
import { useCallUser } from './useCall';

/** Calls a user from a row. In a sheet it closes the sheet first. */
export function CallUserButton({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const profile = useProfile(userId);
  const isSelf = useCurrentUser().id === userId;
  const closeSheet = useCloseSheet();
  const callUser = useCallUser();
  if (!profile || profile.deleted || isSelf) return null;
  return (
    <IconButton
      icon={Phone}
      variant="soft"
      label={t('calls.actions.callUser', { name: profile.displayName })}
      onPress={() => closeSheet(() => callUser(userId))}
    />
  );
}
