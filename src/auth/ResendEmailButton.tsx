import { useTranslation } from 'react-i18next';

import { useResendVerification } from '../session/useAccountMutations';
import { useCurrentUser } from '../session/useSession';
import { ResendButton } from './ResendButton';

export function ResendEmailButton() {
  const { t } = useTranslation();
  const { email, createdAt } = useCurrentUser();
  const resendVerification = useResendVerification();
  return (
    <ResendButton
      label={t('auth.verifyEmail.resend')}
      successMessage={t('auth.verifyEmail.resent', { email })}
      firstSentAtMs={Date.parse(createdAt)}
      onResend={() => resendVerification.mutateAsync()}
    />
  );
}
