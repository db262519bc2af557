import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Message } from '../api/types';
import { canManageImportance } from '../chat/messageActions';
import { useMessageHandlers } from '../chat/MessageHandlers';
import { useUserNames } from '../chat/useUserNames';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useNativeModules } from '../native/NativeModulesContext';
import { useOutbox } from '../outbox/useOutbox';
import { useRoom } from '../rooms/useRooms';
import { createThemedStyles, opacities, sizes, spacing } from '../theme';
import { ConfirmationMeter } from './ConfirmationMeter';
import type { Importance } from './importance';
import { OwnConfirmation } from './OwnConfirmation';
import { ReminderRestart } from './ReminderRestart';

interface ImportantFooterProps {
  message: Message;
  importance: Importance;
}

/** Confirm for a recipient who has not confirmed; the progress of the recipients for any other. */
export function ImportantFooter({ message, importance }: ImportantFooterProps) {
  const styles = useStyles();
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
        <Pressable
          role="button"
          aria-label={t('important.progress', { ...progress })}
          onPress={() => handlers?.openConfirmations(message.id)}
          style={({ pressed }) => [styles.progress, pressed && styles.pressed]}
        >
          <ConfirmationMeter progress={progress} />
          <Icon icon={ChevronRight} color="textMuted" size={20} />
        </Pressable>
      )}
      {progress.remindersExhausted && canManageImportance(message, room, currentUserId) && (
        <ReminderRestart message={message} progress={progress} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { opacity: opacities.pressed },
}));
