import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefreshAccount } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { EmailCard } from '../auth/EmailCard';
import { FormIntro } from '../auth/FormIntro';
import { OnboardingProgress } from '../auth/OnboardingProgress';
import { ResendEmailButton } from '../auth/ResendEmailButton';
import { SignOutDialog } from '../auth/SignOutDialog';
import { Button } from '../components/Button';
import { getErrorMessage } from '../i18n/errors';
import type { RootScreenProps } from '../navigation/routes';
import { useCurrentUser } from '../state/useSession';

/** The navigator removes this screen as soon as the user's email is verified. */
export function VerifyEmailScreen({ navigation }: RootScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const refreshAccount = useRefreshAccount();
  const [isRestartVisible, setIsRestartVisible] = useState(false);

  function getCheckError(): string | undefined {
    if (refreshAccount.error) return getErrorMessage(refreshAccount.error, t);
    return refreshAccount.data?.emailVerified === false
      ? t('auth.verifyEmail.notVerified')
      : undefined;
  }

  return (
    <AccountForm
      title={t('auth.verifyEmail.header')}
      submitLabel={t('auth.verifyEmail.verified')}
      submission={{
        submit: () => refreshAccount.mutate(),
        isSubmitting: refreshAccount.isPending,
        formError: getCheckError(),
      }}
    >
      <OnboardingProgress step="email" />
      <FormIntro title={t('auth.verifyEmail.title')} message={t('auth.verifyEmail.message')} />
      <EmailCard email={email} />
      <ResendEmailButton />
      <View>
        <Button
          variant="link"
          label={t('auth.verifyEmail.changeEmail')}
          onPress={() => setIsRestartVisible(true)}
        />
        <Button
          variant="link"
          label={t('auth.verifyEmail.skip')}
          onPress={() => navigation.navigate('LinkPhone')}
        />
      </View>
      <SignOutDialog
        visible={isRestartVisible}
        title={t('auth.verifyEmail.changeEmailTitle')}
        message={t('auth.verifyEmail.changeEmailMessage')}
        confirmLabel={t('auth.verifyEmail.changeEmailConfirm')}
        onClose={() => setIsRestartVisible(false)}
      />
    </AccountForm>
  );
}
