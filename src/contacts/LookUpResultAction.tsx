import MessageSquare from 'lucide-react-native/icons/message-square';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { Button } from '../components/Button';
import { useDirectChat } from '../rooms/useDirectChat';
import { useContactActions } from './useContactActions';
import { useIsContact } from './useIsContact';

interface LookUpResultActionProps {
  profile: Profile;
}

/** The next step for a person found by phone number: add them, then message them. */
export function LookUpResultAction({ profile }: LookUpResultActionProps) {
  const { t } = useTranslation();
  const isContact = useIsContact(profile.id);
  const { addContact, isAdding } = useContactActions();
  const { openDirectChat, pendingUserId } = useDirectChat();

  return isContact ? (
    <Button
      icon={MessageSquare}
      label={t('contacts.profile.message')}
      loading={pendingUserId !== undefined}
      onPress={() => openDirectChat(profile.id)}
    />
  ) : (
    <Button
      icon={UserRoundPlus}
      label={t('contacts.profile.add')}
      loading={isAdding}
      onPress={() => addContact(profile)}
    />
  );
}
