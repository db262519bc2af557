import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { FieldError } from './FieldError';
import { FormLayout } from './FormLayout';
import { FormTextField } from './FormTextField';
import { createTextRules, type TextConstraints } from './textRules';
import { useFormSubmit } from './useFormSubmit';
import { useGuardedExit } from './useGuardedExit';

export interface SingleFieldFormProps<Result> extends TextConstraints {
  /** The request's field name, under which the server reports a refusal. */
  name: string;
  label: string;
  hint?: string;
  initialText?: string;
  submitLabel: string;
  /** Receives the trimmed text. */
  onSubmit: (text: string) => Promise<Result>;
  /** Leaves the screen with the result of `onSubmit`. The default goes back. */
  onSaved?: (result: Result) => void;
  /** A second way to submit, after which the field is cleared for the next entry. */
  repeatAction?: { label: string; onSubmit: (text: string) => Promise<void> };
  /** Shown below the field. */
  children?: ReactNode;
}

export function SingleFieldForm<Result>({
  name,
  label,
  hint,
  initialText = '',
  submitLabel,
  onSubmit,
  onSaved,
  repeatAction,
  children,
  ...constraints
}: SingleFieldFormProps<Result>) {
  const { t } = useTranslation();
  const { isExiting, exitScreen } = useGuardedExit();
  const form = useForm({ defaultValues: { [name]: initialText } });
  const getText = () => form.getValues(name).trim();
  const { submit, isSubmitting, formError } = useFormSubmit(form, async () => {
    const result = await onSubmit(getText());
    exitScreen(onSaved && (() => onSaved(result)));
  });
  const { submit: submitAndClear } = useFormSubmit(form, async () => {
    await repeatAction?.onSubmit(getText());
    form.resetField(name);
    form.setFocus(name);
  });

  return (
    <FormLayout
      footer={
        <>
          <FieldError message={formError} />
          {repeatAction && (
            <Button
              variant="secondary"
              label={repeatAction.label}
              disabled={isSubmitting}
              onPress={submitAndClear}
            />
          )}
          <Button label={submitLabel} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormTextField
        autoFocus
        control={form.control}
        name={name}
        rules={createTextRules(constraints, t)}
        label={label}
        hint={hint}
        enterKeyHint="done"
        onSubmitEditing={isSubmitting ? undefined : submit}
      />
      {children}
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isExiting} />
    </FormLayout>
  );
}
