import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { FormTextField } from '../components/FormTextField';
import { EmailField } from './EmailField';
import { validateNewPassword, validatePassword } from './validation';

export interface Credentials {
  email: string;
  password: string;
}

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function CredentialFields({ form, isNewPassword = false, onSubmit }: CredentialFieldsProps) {
  const { t } = useTranslation();
  const validate = isNewPassword ? validateNewPassword : validatePassword;
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        rules={{ validate: password => validate(password, t) }}
        label={t('auth.password')}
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
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
