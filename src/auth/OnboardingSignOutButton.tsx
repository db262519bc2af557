import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { SignOutDialog } from './SignOutDialog';

/** The header action that leaves an unfinished account. */
export function OnboardingSignOutButton() {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('auth.signOut.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <SignOutDialog
        visible={isDialogVisible}
        message={t('auth.signOut.onboardingMessage')}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
