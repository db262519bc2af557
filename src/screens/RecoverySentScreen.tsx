import { useTranslation } from 'react-i18next';

import { useSignOut } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { EmailCard } from '../auth/EmailCard';
import { FormIntro } from '../auth/FormIntro';
import { Button } from '../components/Button';
import { getErrorMessage } from '../i18n/errors';
import type { RootScreenProps } from '../navigation/routes';
import { useSessionStatus } from '../state/useSession';

export function RecoverySentScreen({ navigation, route }: RootScreenProps<'RecoverySent'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const sessionStatus = useSessionStatus();
  const signOut = useSignOut();

  function openSignIn() {
    // From Link Phone, the unfinished account is left so that the recovered one can sign in.
    if (sessionStatus === 'onboarding') signOut.mutate();
    else navigation.reset({ routes: [{ name: 'Welcome' }, { name: 'SignIn', params: { email } }] });
  }

  return (
    <AccountForm
      title={t('auth.recover.header')}
      onBack={() => navigation.goBack()}
      submitLabel={t('auth.recover.backToSignIn')}
      submission={{
        submit: openSignIn,
        isSubmitting: signOut.isPending,
        formError: signOut.error ? getErrorMessage(signOut.error, t) : undefined,
      }}
    >
      <FormIntro title={t('auth.recover.sentTitle')} message={t('auth.recover.sentMessage')} />
      <EmailCard email={email} />
      <Button
        variant="link"
        label={t('auth.recover.changeEmail')}
        onPress={() => navigation.goBack()}
      />
    </AccountForm>
  );
}
