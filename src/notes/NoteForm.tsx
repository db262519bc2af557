import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../api/limits';
import type { Note } from '../api/types';
import { Button } from '../components/Button';
import { DiscardChangesGuard } from '../components/DiscardChangesGuard';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { FormTextField } from '../components/FormTextField';
import { createTextRules } from '../components/textRules';
import type { FormSubmit } from '../components/useFormSubmit';
import { typography } from '../theme';

const BODY_LINE_COUNT = 12;

export type NoteValues = Pick<Note, 'title' | 'body'>;

interface NoteFormProps extends FormSubmit {
  form: UseFormReturn<NoteValues>;
  isSaved: boolean;
  autoFocus?: boolean;
}

export function NoteForm({
  form,
  isSaved,
  autoFocus,
  submit,
  isSubmitting,
  formError,
}: NoteFormProps) {
  const { t } = useTranslation();
  return (
    <FormLayout
      footer={
        <>
          <FieldError message={formError} />
          <Button label={t('common.save')} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormTextField
        autoFocus={autoFocus}
        control={form.control}
        name="title"
        rules={createTextRules(
          { limit: LIMITS.titleMaxLength, requiredMessage: t('notes.form.titleRequired') },
          t
        )}
        label={t('notes.form.title')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        rules={createTextRules({ limit: LIMITS.noteBodyMaxLength }, t)}
        label={t('notes.form.body')}
        textAlignVertical="top"
        style={styles.body}
      />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isSaved} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  body: {
    minHeight: typography.body.lineHeight * BODY_LINE_COUNT,
    lineHeight: typography.body.lineHeight,
  },
});
