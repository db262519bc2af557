import { useTranslation } from 'react-i18next';

import { useResendVerification } from '../account/useAccountMutations';
import { useCurrentUser } from '../state/useSession';
import { ResendButton } from './ResendButton';

export function ResendEmailButton() {
  const { t } = useTranslation();
  const { createdAt } = useCurrentUser();
  const resendVerification = useResendVerification();
  return (
    <ResendButton
      label={t('auth.verifyEmail.resend')}
      successMessage={t('auth.verifyEmail.resent')}
      firstSentAtMs={Date.parse(createdAt)}
      onResend={() => resendVerification.mutateAsync()}
    />
  );
}
