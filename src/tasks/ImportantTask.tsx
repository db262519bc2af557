import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPreviewText } from '../chat/previewText';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useToday } from '../components/useToday';
import { formatListTime } from '../i18n/dateFormats';
import { ConfirmationsSheet } from '../important/ConfirmationsSheet';
import { OwnConfirmation } from '../important/OwnConfirmation';
import { ProgressButton } from '../important/ProgressButton';
import { ReminderRestart } from '../important/ReminderRestart';
import { useNativeModules } from '../native/NativeModulesContext';
import { useOutbox } from '../outbox/useOutbox';
import { useUserNames } from '../users/useUserNames';
import type { TaskItem } from '../work/useTasks';
import { TaskFrame } from './TaskFrame';

export function ImportantTask({
  task: { roomId, message, createdAt, group, progress, isQueued },
}: {
  task: TaskItem;
}) {
  const { t } = useTranslation();
  const { haptics } = useNativeModules();
  const { confirmMessage } = useOutbox();
  const userNames = useUserNames();
  const today = useToday();
  const [isListVisible, setIsListVisible] = useState(false);
  const messageReference = { id: message.id, roomId };

  function confirm() {
    haptics.trigger('success');
    confirmMessage(roomId, message.id);
  }

  return (
    <TaskFrame
      type="important"
      roomId={roomId}
      senderId={message.senderId}
      seq={message.seq}
      title={getPreviewText(message, userNames, t)}
      badge={
        <Text variant="caption" color="textMuted">
          {formatListTime(new Date(createdAt), today, t)}
        </Text>
      }
    >
      {group === 'for_me' &&
        (isQueued ? (
          <OwnConfirmation messageId={message.id} />
        ) : (
          <Button variant="warning" icon={Check} label={t('important.confirm')} onPress={confirm} />
        ))}
      {progress && (
        <>
          <ProgressButton progress={progress} onPress={() => setIsListVisible(true)} />
          {progress.remindersExhausted && (
            <ReminderRestart message={messageReference} progress={progress} />
          )}
          <ConfirmationsSheet
            message={isListVisible ? { ...messageReference, importance: { progress } } : undefined}
            onClose={() => setIsListVisible(false)}
          />
        </>
      )}
    </TaskFrame>
  );
}
