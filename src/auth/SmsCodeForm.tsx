import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmPhoneLink } from '../account/useAccountMutations';
import { Button } from '../components/Button';
import { formatPhoneNumber } from '../components/phoneNumber';
import { useFormSubmit } from '../components/useFormSubmit';
import { AccountForm } from './AccountForm';
import { FormIntro } from './FormIntro';
import { ResendButton } from './ResendButton';
import { SMS_CODE_LENGTH } from './smsCode';
import { SmsCodeField } from './SmsCodeField';

interface SmsCodeFormProps {
  title: string;
  phone: string;
  sentAtMs: number;
  progress?: ReactNode;
  onBack: () => void;
  onResend: () => Promise<unknown>;
  onConfirmed?: () => void;
}

/** Links `phone` to the account with the code that was texted to it. */
export function SmsCodeForm({
  title,
  phone,
  sentAtMs,
  progress,
  onBack,
  onResend,
  onConfirmed,
}: SmsCodeFormProps) {
  const { t } = useTranslation();
  const confirmPhoneLink = useConfirmPhoneLink();
  const form = useForm({ defaultValues: { code: '' }, reValidateMode: 'onSubmit' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
    rules: { validate: code => code.length === SMS_CODE_LENGTH || t('auth.smsCode.incomplete') },
  });
  const submission = useFormSubmit(form, confirmCode, {
    sms_code_invalid: 'code',
    sms_code_expired: 'code',
    sms_attempts_exhausted: 'code',
  });

  function confirmCode(values: { code: string }) {
    return confirmPhoneLink.mutateAsync(values, { onSuccess: onConfirmed });
  }

  function changeCode(code: string) {
    form.clearErrors();
    field.onChange(code);
  }

  async function resendCode() {
    await onResend();
    form.reset();
  }

  return (
    <AccountForm
      title={title}
      onBack={onBack}
      submitLabel={t('auth.smsCode.confirm')}
      submission={submission}
    >
      {progress}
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
      <Button variant="link" label={t('auth.smsCode.changeNumber')} onPress={onBack} />
    </AccountForm>
  );
}
