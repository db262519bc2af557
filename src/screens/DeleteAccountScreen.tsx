import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { FormIntro } from '../auth/FormIntro';
import { FormTextField } from '../components/FormTextField';
import { useToast } from '../components/Toast';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps } from '../navigation/routes';
import { DeletionEffects } from '../settings/DeletionEffects';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const deletion = useDeleteAccount();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const submission = useFormSubmit(form, async ({ confirmation }) => {
    await deletion.mutateAsync({ confirmation: confirmation.trim() });
    showToast(t('settings.deletion.done'));
  });

  return (
    <AccountForm
      title={t('settings.deletion.title')}
      onBack={navigation.goBack}
      submitLabel={t('settings.deletion.submit')}
      submitVariant="danger"
      submission={submission}
    >
      <FormIntro title={t('settings.deletion.heading')} message={t('settings.deletion.message')} />
      <DeletionEffects />
      <FormTextField
        control={form.control}
        name="confirmation"
        rules={{
          validate: text =>
            text.trim().toUpperCase() === CONFIRMATION_WORD ||
            t('settings.deletion.mismatch', { word: CONFIRMATION_WORD }),
        }}
        label={t('settings.deletion.label', { word: CONFIRMATION_WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </AccountForm>
  );
}
