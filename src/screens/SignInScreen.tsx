import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignIn } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { CredentialFields, type Credentials } from '../auth/CredentialFields';
import { FormIntro } from '../auth/FormIntro';
import { Button } from '../components/Button';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps } from '../navigation/routes';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm<Credentials>({
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submission = useFormSubmit(
    form,
    ({ email, password }) => signIn.mutateAsync({ email: email.trim(), password }),
    { email_invalid: 'email', credentials_invalid: 'password' }
  );

  return (
    <AccountForm
      title={t('auth.signIn')}
      onBack={() => navigation.goBack()}
      submitLabel={t('auth.signIn')}
      submission={submission}
    >
      <FormIntro title={t('auth.signInForm.title')} message={t('auth.signInForm.message')} />
      <CredentialFields form={form} onSubmit={submission.submit} />
      <Button
        variant="link"
        label={t('auth.signInForm.forgotPassword')}
        onPress={() => navigation.navigate('Recover', { email: form.getValues('email') })}
      />
    </AccountForm>
  );
}
