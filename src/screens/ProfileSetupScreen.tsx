import { useTranslation } from 'react-i18next';

import { AccountForm } from '../auth/AccountForm';
import { DisplayNameField } from '../auth/DisplayNameField';
import { FormIntro } from '../auth/FormIntro';
import { OnboardingProgress } from '../auth/OnboardingProgress';
import { OnboardingSignOutButton } from '../auth/OnboardingSignOutButton';
import { useDisplayNameForm } from '../auth/useDisplayNameForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { form, submission } = useDisplayNameForm();
  return (
    <AccountForm
      title={t('auth.profileSetup.header')}
      headerAction={<OnboardingSignOutButton />}
      submitLabel={t('auth.profileSetup.finish')}
      submission={submission}
    >
      <OnboardingProgress step="profile" />
      <FormIntro title={t('auth.profileSetup.title')} />
      <DisplayNameField control={form.control} onSubmit={submission.submit} />
    </AccountForm>
  );
}
