import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { useAppSelector } from '../state/hooks';

interface OwnConfirmationProps {
  messageId: string;
}

/** Tells a recipient whether their confirmation has reached the server. */
export function OwnConfirmation({ messageId }: OwnConfirmationProps) {
  const { t } = useTranslation();
  const isQueued = useAppSelector(({ outbox }) =>
    outbox.some(entry => entry.kind === 'confirmation' && entry.messageId === messageId)
  );
  return isQueued ? (
    <Banner inset icon={Clock} tone="neutral" message={t('important.confirmationQueued')} />
  ) : (
    <Banner inset icon={CircleCheck} tone="success" message={t('important.youConfirmed')} />
  );
}
