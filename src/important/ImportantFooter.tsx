import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../api/types';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { canManageImportance } from '../messages/messageActions';
import { useMessageHandlers } from '../messages/MessageHandlers';
import { useNativeModules } from '../native/NativeModulesContext';
import { useOutbox } from '../outbox/useOutbox';
import { useRoom } from '../rooms/useRooms';
import { spacing } from '../theme';
import { useUserNames } from '../users/useUserNames';
import type { Importance } from './importance';
import { OwnConfirmation } from './OwnConfirmation';
import { ProgressButton } from './ProgressButton';
import { ReminderRestart } from './ReminderRestart';

interface ImportantFooterProps {
  message: Message;
  importance: Importance;
}

/** Confirm for a recipient who has not confirmed; the progress of the recipients for any other. */
export function ImportantFooter({ message, importance }: ImportantFooterProps) {
  const { t } = useTranslation();
  const { haptics } = useNativeModules();
  const handlers = useMessageHandlers();
  const { currentUserId, getName } = useUserNames();
  const { confirmMessage } = useOutbox();
  const { data: room } = useRoom(message.roomId);
  const { markedBy, progress } = importance;
  if (!room) return null;

  function confirm() {
    haptics.trigger('success');
    confirmMessage(message.roomId, message.id);
  }

  return (
    <View style={styles.footer}>
      {markedBy !== message.senderId && (
        <Text variant="caption" color="textMuted">
          {t('important.markedBy', { name: getName(markedBy) })}
        </Text>
      )}
      {room.confirmedMessageIds?.includes(message.id) && <OwnConfirmation messageId={message.id} />}
      {room.unconfirmedMessageIds?.includes(message.id) ? (
        <Button variant="warning" icon={Check} label={t('important.confirm')} onPress={confirm} />
      ) : (
        <ProgressButton
          progress={progress}
          onPress={() => handlers?.openConfirmations(message.id)}
        />
      )}
      {progress.remindersExhausted && canManageImportance(message, room, currentUserId) && (
        <ReminderRestart message={message} progress={progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
});
