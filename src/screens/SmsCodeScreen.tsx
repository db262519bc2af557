import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountForm } from '../auth/AccountForm';
import { FormIntro } from '../auth/FormIntro';
import { OnboardingProgress } from '../auth/OnboardingProgress';
import { ResendButton } from '../auth/ResendButton';
import { SMS_CODE_LENGTH } from '../auth/smsCode';
import { SmsCodeField } from '../auth/SmsCodeField';
import { Button } from '../components/Button';
import { formatPhoneNumber } from '../components/phoneNumber';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps } from '../navigation/routes';
import { useConfirmPhoneLink, useStartPhoneLink } from '../session/useAccountMutations';

export function SmsCodeScreen({ navigation, route }: RootScreenProps<'SmsCode'>) {
  const { t } = useTranslation();
  const { phone, sentAtMs } = route.params;
  const startPhoneLink = useStartPhoneLink();
  const confirmPhoneLink = useConfirmPhoneLink();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { validate: code => code.length === SMS_CODE_LENGTH || t('auth.smsCode.incomplete') },
  });
  const submission = useFormSubmit(form, values => confirmPhoneLink.mutateAsync(values), {
    sms_code_invalid: 'code',
    sms_code_expired: 'code',
    sms_attempts_exhausted: 'code',
  });

  function changeCode(code: string) {
    form.clearErrors();
    field.onChange(code);
  }

  async function resendCode() {
    await startPhoneLink.mutateAsync({ phone });
    form.reset();
  }

  return (
    <AccountForm
      title={t('auth.linkPhone.header')}
      onBack={() => navigation.goBack()}
      submitLabel={t('auth.smsCode.confirm')}
      submission={submission}
    >
      <OnboardingProgress step="phone" />
      <FormIntro
        title={t('auth.smsCode.title')}
        message={t('auth.smsCode.message', { phone: formatPhoneNumber(phone) })}
      />
      <SmsCodeField
        value={field.value}
        error={fieldState.error?.message}
        onChange={changeCode}
        onComplete={submission.submit}
      />
      <ResendButton
        label={t('auth.smsCode.resend')}
        successMessage={t('auth.smsCode.resent')}
        firstSentAtMs={sentAtMs}
        onResend={resendCode}
      />
      <Button
        variant="link"
        label={t('auth.smsCode.changeNumber')}
        onPress={() => navigation.goBack()}
      />
    </AccountForm>
  );
}
