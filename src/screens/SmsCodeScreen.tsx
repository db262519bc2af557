import { useTranslation } from 'react-i18next';

import { useStartPhoneLink } from '../account/useAccountMutations';
import { OnboardingProgress } from '../auth/OnboardingProgress';
import { SmsCodeForm } from '../auth/SmsCodeForm';
import type { RootScreenProps } from '../navigation/routes';

export function SmsCodeScreen({ navigation, route }: RootScreenProps<'SmsCode'>) {
  const { t } = useTranslation();
  const { phone, sentAtMs } = route.params;
  const startPhoneLink = useStartPhoneLink();
  return (
    <SmsCodeForm
      title={t('auth.linkPhone.header')}
      phone={phone}
      sentAtMs={sentAtMs}
      progress={<OnboardingProgress step="phone" />}
      onBack={() => navigation.goBack()}
      onResend={() => startPhoneLink.mutateAsync({ phone })}
    />
  );
}
