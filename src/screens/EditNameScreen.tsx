import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountForm } from '../auth/AccountForm';
import { DisplayNameField } from '../auth/DisplayNameField';
import { useDisplayNameForm } from '../auth/useDisplayNameForm';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import type { RootScreenProps } from '../navigation/routes';

export function EditNameScreen({ navigation }: RootScreenProps<'EditName'>) {
  const { t } = useTranslation();
  const { form, submission, isSaved } = useDisplayNameForm();

  // Leaving waits for the render that disables `DiscardChangesGuard`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <AccountForm
      title={t('settings.editName')}
      onBack={() => navigation.goBack()}
      submitLabel={t('common.save')}
      submission={submission}
    >
      <DisplayNameField control={form.control} onSubmit={submission.submit} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </AccountForm>
  );
}
