import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../api/limits';
import type { ReportReason } from '../api/types';
import { AccountForm } from '../auth/AccountForm';
import { validateMaxLength } from '../auth/validation';
import { Card } from '../components/Card';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { FormTextField } from '../components/FormTextField';
import { useToast } from '../components/Toast';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps } from '../navigation/routes';
import { ReportReasonField } from '../safety/ReportReasonField';
import { PersonRow } from '../users/PersonRow';
import { useReportUser } from '../users/useBlocks';

interface ReportValues {
  reason: ReportReason;
  note: string;
}

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>) {
  const { userId, messageId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const report = useReportUser();
  const form = useForm<ReportValues>({ defaultValues: { note: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: t('safety.report.reasonRequired') },
  });
  const submission = useFormSubmit(form, async ({ reason, note }) => {
    await report.mutateAsync({ userId, messageId, reason, note: note.trim() });
    showToast(t('safety.report.sent'));
  });

  // Leaving waits for the render that disables `DiscardChangesGuard`.
  useEffect(() => {
    if (report.isSuccess) navigation.goBack();
  }, [report.isSuccess, navigation]);

  return (
    <AccountForm
      title={t('safety.report.action')}
      onBack={navigation.goBack}
      submitLabel={t('safety.report.submit')}
      submission={submission}
    >
      <Card divided>
        <PersonRow userId={userId} showsStatus={false} />
      </Card>
      <ReportReasonField
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="note"
        rules={{ validate: note => validateMaxLength(note.trim(), LIMITS.commentMaxLength, t) }}
        label={t('safety.report.note')}
        hint={t(messageId ? 'safety.report.messagePrivacy' : 'safety.report.privacy')}
        multiline
        style={styles.note}
      />
      <DiscardChangesGuard
        hasChanges={Boolean(form.formState.dirtyFields.note) && !report.isSuccess}
      />
    </AccountForm>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 96, textAlignVertical: 'top' },
});
