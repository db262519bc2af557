import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/errors';
import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { useToast } from '../components/Toast';
import { getErrorMessage } from '../i18n/errors';
import { useCountdown } from './useCountdown';

const RESEND_INTERVAL_SECONDS = 60;

interface ResendButtonProps {
  label: string;
  successMessage: string;
  firstSentAtMs: number;
  onResend: () => Promise<unknown>;
}

/** Resends a mail or a code. It is disabled for 60 seconds after each send. */
export function ResendButton({
  label,
  successMessage,
  firstSentAtMs,
  onResend,
}: ResendButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { remainingSeconds, restart } = useCountdown(firstSentAtMs, RESEND_INTERVAL_SECONDS);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function resend() {
    setIsSending(true);
    setErrorMessage(undefined);
    try {
      await onResend();
      restart(RESEND_INTERVAL_SECONDS);
      showToast(successMessage);
    } catch (error) {
      const delaySeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
      if (delaySeconds && delaySeconds <= RESEND_INTERVAL_SECONDS) restart(delaySeconds);
      else setErrorMessage(getErrorMessage(error, t));
    } finally {
      setIsSending(false);
    }
  }

  const isWaiting = remainingSeconds > 0;
  return (
    <>
      <Button
        variant="secondary"
        icon={RotateCw}
        label={isWaiting ? t('auth.countdown', { label, seconds: remainingSeconds }) : label}
        disabled={isWaiting}
        loading={isSending}
        onPress={() => void resend()}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
