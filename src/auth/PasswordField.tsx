import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { FormTextField, type FormTextFieldProps } from '../components/FormTextField';
import { validateNewPassword, validatePassword } from './validation';

interface PasswordFieldProps<Values extends FieldValues> extends Omit<
  FormTextFieldProps<Values>,
  'rules'
> {
  isNewPassword?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNewPassword = false,
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const { t } = useTranslation();
  const validate = isNewPassword ? validateNewPassword : validatePassword;
  return (
    <FormTextField
      rules={{ validate: (password: string) => validate(password, t) }}
      hint={
        isNewPassword
          ? t('auth.signUp.passwordHint', { limit: LIMITS.passwordMinLength })
          : undefined
      }
      secureTextEntry
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
