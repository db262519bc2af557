import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCodePoints, LIMITS } from '../api/limits';
import { Button } from '../components/Button';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { FormTextField } from '../components/FormTextField';
import { useFormSubmit } from '../components/useFormSubmit';

interface GroupNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
  /** Shown below the field. */
  children?: ReactNode;
}

export function GroupNameForm({
  initialName = '',
  submitLabel,
  onSubmit,
  children,
}: GroupNameFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName } });
  const { submit, isSubmitting, formError } = useFormSubmit(form, ({ name }) =>
    onSubmit(name.trim())
  );

  function validateName(name: string) {
    const length = countCodePoints(name.trim());
    const limit = LIMITS.roomNameMaxLength;
    if (length === 0) return t('groups.name.required');
    return length <= limit || t('errors.maxLength', { limit });
  }

  return (
    <FormLayout
      footer={
        <>
          <FieldError message={formError} />
          <Button label={submitLabel} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        rules={{ validate: validateName }}
        label={t('groups.name.label')}
        hint={t('groups.name.hint')}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {children}
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isSubmitting} />
    </FormLayout>
  );
}
