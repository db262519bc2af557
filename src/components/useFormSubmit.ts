import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorCode, type ApiErrorCode } from '../api/errors';
import { getErrorMessage } from '../i18n/errors';

export interface FormSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** The translated cause of a failure that concerns no field, such as a lost connection. */
  formError: string | undefined;
}

/**
 * Validates `form`, then runs `onSubmit`, at most once at a time. When `onSubmit` rejects, the
 * input is kept and each refused field gets a translated error whose `type` is the error code.
 * `fieldsByCode` assigns a field to errors for which the server names none.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onSubmit: (values: Values) => Promise<unknown>,
  fieldsByCode: Partial<Record<ApiErrorCode, FieldPath<Values>>> = {}
): FormSubmit {
  const { t } = useTranslation();
  // `formState.isSubmitting` changes only on the next render, which a double tap can precede.
  const isPendingRef = useRef(false);

  function setServerError(error: unknown) {
    const code = getErrorCode(error);
    const fieldCodes = error instanceof ApiError ? error.fields : {};
    const fieldNames = (Object.keys(form.getValues()) as FieldPath<Values>[]).filter(
      name => name in fieldCodes || name === fieldsByCode[code]
    );
    for (const name of fieldNames) {
      form.setError(name, {
        type: fieldCodes[name] ?? code,
        message: getErrorMessage(error, t, name),
      });
    }
    if (fieldNames.length === 0) {
      form.setError('root.server', { type: code, message: getErrorMessage(error, t) });
    }
  }

  function submit() {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    void form
      .handleSubmit(values => onSubmit(values).catch(setServerError))()
      .finally(() => {
        isPendingRef.current = false;
      });
  }

  const { isSubmitting, errors } = form.formState;
  return { submit, isSubmitting, formError: errors.root?.server?.message };
}
