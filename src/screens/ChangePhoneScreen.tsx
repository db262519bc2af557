import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStartPhoneChange } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { PasswordField } from '../auth/PasswordField';
import { SmsCodeForm } from '../auth/SmsCodeForm';
import { FormPhoneField } from '../components/FormPhoneField';
import {
  convertToE164,
  emptyPhoneInput,
  formatPhoneNumber,
  phoneErrorFields,
  type PhoneInput,
} from '../components/phoneNumber';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { useFormSubmit } from '../components/useFormSubmit';
import { useGuardedExit } from '../components/useGuardedExit';
import type { RootScreenProps } from '../navigation/routes';
import { useCurrentUser } from '../state/useSession';

/** Both steps share one screen, so that the password for a resend stays out of route params. */
export function ChangePhoneScreen({ navigation }: RootScreenProps<'ChangePhone'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const currentPhone = useCurrentUser().phone ?? '';
  const phoneChange = useStartPhoneChange();
  const form = useForm({ defaultValues: { phone: emptyPhoneInput, password: '' } });
  const [lastSent, setLastSent] = useState<{ phone: string; password: string; sentAtMs: number }>();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const { isExiting, exitScreen } = useGuardedExit();

  // Android Back returns to the number step, as the header's Back does.
  usePreventRemove(isEnteringCode && !isExiting, () => setIsEnteringCode(false));

  async function sendCode({ phone: input, password }: { phone: PhoneInput; password: string }) {
    const phone = convertToE164(input);
    if (phone === currentPhone) {
      form.setError('phone', { message: t('settings.phone.unchanged') });
      return;
    }
    // The code already sent to this number is still valid, and a second send is rate limited.
    if (phone !== lastSent?.phone) {
      await phoneChange.mutateAsync({ phone, password });
      setLastSent({ phone, password, sentAtMs: Date.now() });
    }
    setIsEnteringCode(true);
  }
  const submission = useFormSubmit(form, sendCode, {
    ...phoneErrorFields,
    password_incorrect: 'password',
  });

  if (lastSent && isEnteringCode) {
    const { phone, password, sentAtMs } = lastSent;
    return (
      <SmsCodeForm
        title={t('settings.phone.title')}
        phone={phone}
        sentAtMs={sentAtMs}
        onBack={() => setIsEnteringCode(false)}
        onResend={() => phoneChange.mutateAsync({ phone, password })}
        onConfirmed={() => {
          showToast(t('settings.phone.done', { phone: formatPhoneNumber(phone) }));
          exitScreen();
        }}
      />
    );
  }
  return (
    <AccountForm
      title={t('settings.phone.title')}
      onBack={navigation.goBack}
      submitLabel={t('auth.linkPhone.sendCode')}
      submission={submission}
    >
      <Text color="textMuted">
        {t('settings.phone.message', { phone: formatPhoneNumber(currentPhone) })}
      </Text>
      <FormPhoneField
        control={form.control}
        name="phone"
        autoComplete="tel"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('settings.phone.passwordHint')}
        onSubmitEditing={submission.submit}
      />
    </AccountForm>
  );
}
