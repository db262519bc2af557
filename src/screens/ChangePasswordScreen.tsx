import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangePassword } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { PasswordField } from '../auth/PasswordField';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { useCloseScreen } from '../components/useCloseScreen';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps } from '../navigation/routes';

export function ChangePasswordScreen({ navigation }: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const closeScreen = useCloseScreen();
  const passwordChange = useChangePassword();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const submission = useFormSubmit(
    form,
    async values => {
      await passwordChange.mutateAsync(values, { onSuccess: closeScreen });
      showToast(t('settings.password.done'));
    },
    { password_incorrect: 'currentPassword' }
  );

  return (
    <AccountForm
      title={t('settings.password.title')}
      onBack={navigation.goBack}
      submitLabel={t('settings.password.submit')}
      submission={submission}
    >
      <Text color="textMuted">{t('settings.password.message')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        isNewPassword
        control={form.control}
        name="newPassword"
        label={t('settings.password.new')}
        onSubmitEditing={submission.submit}
      />
    </AccountForm>
  );
}
