import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../components/FormTextField';
import { validateEmail } from './validation';

type EmailFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values>,
  'label' | 'rules'
>;

export function EmailField<Values extends FieldValues>(fieldProps: EmailFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      rules={{ validate: (email: string) => validateEmail(email, t) }}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
