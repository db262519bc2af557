import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRefreshAccount, useStartPhoneLink } from '../account/useAccountMutations';
import { AccountForm } from '../auth/AccountForm';
import { FormIntro } from '../auth/FormIntro';
import { OnboardingProgress } from '../auth/OnboardingProgress';
import { OnboardingSignOutButton } from '../auth/OnboardingSignOutButton';
import { ResendEmailButton } from '../auth/ResendEmailButton';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormPhoneField } from '../components/FormPhoneField';
import {
  convertToE164,
  emptyPhoneInput,
  phoneErrorFields,
  type PhoneInput,
} from '../components/phoneNumber';
import { useFormSubmit } from '../components/useFormSubmit';
import type { RootScreenProps, RootStackParams } from '../navigation/routes';
import { useCurrentUser } from '../state/useSession';

export function LinkPhoneScreen({ navigation }: RootScreenProps<'LinkPhone'>) {
  const { t } = useTranslation();
  const { email, emailVerified } = useCurrentUser();
  const startPhoneLink = useStartPhoneLink();
  const refreshAccount = useRefreshAccount();
  const [lastSent, setLastSent] = useState<RootStackParams['SmsCode']>();
  const form = useForm({ defaultValues: { phone: emptyPhoneInput } });
  const { clearErrors } = form;

  // The refusal for an unverified email is stale once the user returns from the mailed link.
  useEffect(() => {
    if (emailVerified) clearErrors('root.server');
  }, [emailVerified, clearErrors]);

  async function sendCode(values: { phone: PhoneInput }) {
    const phone = convertToE164(values.phone);
    // The code already sent to this number is still valid, and a second send is rate limited.
    if (phone === lastSent?.phone) return navigation.navigate('SmsCode', lastSent);

    const sent = { ...(await startPhoneLink.mutateAsync({ phone })), sentAtMs: Date.now() };
    setLastSent(sent);
    if (!emailVerified) refreshAccount.mutate();
    navigation.navigate('SmsCode', sent);
  }
  const submission = useFormSubmit(form, sendCode, phoneErrorFields);

  return (
    <AccountForm
      title={t('auth.linkPhone.header')}
      onBack={emailVerified ? undefined : () => navigation.goBack()}
      headerAction={emailVerified && <OnboardingSignOutButton />}
      submitLabel={t('auth.linkPhone.sendCode')}
      submission={submission}
    >
      <OnboardingProgress step="phone" />
      <FormIntro
        title={t('auth.linkPhone.title')}
        message={emailVerified ? t('auth.linkPhone.message') : undefined}
      />
      <FormPhoneField
        control={form.control}
        name="phone"
        autoComplete="tel"
        onSubmitEditing={submission.submit}
      />
      {form.formState.errors.phone?.type === 'phone_taken' && (
        <Button
          variant="link"
          label={t('auth.recoverAccount')}
          onPress={() => navigation.navigate('Recover')}
        />
      )}
      {!emailVerified && (
        <>
          <Banner inset icon={MailWarning} message={t('auth.linkPhone.emailPending', { email })} />
          <ResendEmailButton />
        </>
      )}
    </AccountForm>
  );
}
