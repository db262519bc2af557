import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallUser } from '../calls/useCall';
import { Sheet, SheetAction } from '../components/Sheet';
import { useDirectChat } from '../rooms/useDirectChat';
import { useSafetySheet } from '../safety/useSafetySheet';
import { useIsBlocked } from '../users/useBlocks';
import { useProfile } from '../users/useProfiles';
import { ProfileButtons } from './ProfileButtons';
import { ProfileSummary } from './ProfileSummary';
import { useContactActions } from './useContactActions';
import { useIsContact } from './useIsContact';

interface ProfileSheetProps {
  /** Another user, or `undefined` while the sheet is closed. */
  userId: string | undefined;
  onClose: () => void;
  /** Further `SheetAction`s. */
  children?: ReactNode;
}

/** Stays mounted while closed, because its actions run after the sheet has closed. */
export function ProfileSheet({ userId, onClose, children }: ProfileSheetProps) {
  const { t } = useTranslation();
  const profile = useProfile(userId);
  const isContact = useIsContact(userId);
  const isBlocked = useIsBlocked(userId);
  const { openDirectChat } = useDirectChat();
  const callUser = useCallUser();
  const { addContact, confirmRemoval, confirmationDialog } = useContactActions();
  const { openSafetySheet, safetySheet } = useSafetySheet();

  return (
    <>
      {profile && (
        <Sheet visible onClose={onClose}>
          <ProfileSummary profile={profile} />
          {!profile.deleted && !isBlocked && (
            <ProfileButtons
              onMessage={() => openDirectChat(profile.id)}
              onCall={() => callUser(profile.id)}
            />
          )}
          {isContact && (
            <SheetAction
              icon={UserRoundMinus}
              title={t('contacts.profile.remove')}
              onPress={() => confirmRemoval(profile)}
            />
          )}
          {!isContact && !profile.deleted && (
            <SheetAction
              icon={UserRoundPlus}
              title={t('contacts.profile.add')}
              onPress={() => addContact(profile)}
            />
          )}
          {children}
          {!profile.deleted && (
            <SheetAction
              destructive
              icon={ShieldAlert}
              title={t(isBlocked ? 'safety.unblockOrReport' : 'safety.blockOrReport')}
              onPress={() => openSafetySheet({ userId: profile.id })}
            />
          )}
        </Sheet>
      )}
      {confirmationDialog}
      {safetySheet}
    </>
  );
}
