import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStartRecovery } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { EmailField } from '../auth/EmailField';
import { FormIntro } from '../auth/FormIntro';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps } from '../navigation/routes';

export function RecoverScreen({ navigation, route }: RootScreenProps<'Recover'>) {
  const { t } = useTranslation();
  const startRecovery = useStartRecovery();
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });

  async function sendResetLink(values: { email: string }) {
    const email = values.email.trim();
    await startRecovery.mutateAsync({ email });
    navigation.navigate('RecoverySent', { email });
  }
  const submission = useFormSubmit(form, sendResetLink, { email_invalid: 'email' });

  return (
    <AccountForm
      title={t('auth.recover.header')}
      onBack={() => navigation.goBack()}
      submitLabel={t('auth.recover.send')}
      submission={submission}
    >
      <FormIntro title={t('auth.recover.title')} message={t('auth.recover.message')} />
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </AccountForm>
  );
}
