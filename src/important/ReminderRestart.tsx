import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import type { Message } from '../api/types';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useToast } from '../components/Toast';
import { useErrorToast } from '../components/useErrorToast';
import { useRestartReminders } from '../rooms/useMessageMutations';
import type { ConfirmationProgress } from './importance';

interface ReminderRestartProps {
  message: Pick<Message, 'id' | 'roomId'>;
  progress: ConfirmationProgress;
}

/** Offers another round of reminders after the last one went unanswered. */
export function ReminderRestart({ message, progress }: ReminderRestartProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { mutateAsync, isPending } = useRestartReminders(message.roomId);

  // Success unmounts this component, after which the callbacks of `mutate` would not run.
  function restartReminders() {
    mutateAsync(message.id).then(() => showToast(t('important.reminded')), showError);
  }

  return (
    <>
      <Text variant="secondary" color="warning">
        {t('important.exhausted', { count: progress.recipientCount - progress.confirmedCount })}
      </Text>
      <Button
        variant="secondary"
        icon={BellRing}
        label={t('important.remindAgain')}
        loading={isPending}
        onPress={restartReminders}
      />
    </>
  );
}
