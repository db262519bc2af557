import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignUp } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { CredentialFields, type Credentials } from '../auth/CredentialFields';
import { FormIntro } from '../auth/FormIntro';
import { OnboardingProgress } from '../auth/OnboardingProgress';
import { Button } from '../components/Button';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps } from '../navigation/routes';

export function SignUpScreen({ navigation }: RootScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useForm<Credentials>({ defaultValues: { email: '', password: '' } });
  const submission = useFormSubmit(
    form,
    ({ email, password }) => signUp.mutateAsync({ email: email.trim(), password }),
    { email_invalid: 'email', email_taken: 'email' }
  );

  return (
    <AccountForm
      title={t('auth.createAccount')}
      onBack={() => navigation.goBack()}
      submitLabel={t('auth.createAccount')}
      submission={submission}
    >
      <OnboardingProgress step="email" />
      <FormIntro title={t('auth.signUp.title')} message={t('auth.signUp.message')} />
      <CredentialFields form={form} isNewPassword onSubmit={submission.submit} />
      {form.formState.errors.email?.type === 'email_taken' && (
        <Button
          variant="link"
          label={t('auth.signUp.signInInstead')}
          onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
        />
      )}
    </AccountForm>
  );
}
