import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { formatTime } from '../i18n/dateFormats';
import { StatusSeparator } from '../messages/StatusSeparator';
import { isQueued, type TimelineMessage } from '../messages/timelineRows';
import { useQueuedEdit } from '../outbox/useOutbox';
import { ReadReceipt } from '../receipts/ReadReceipt';
import { spacing } from '../theme';

const ICON_SIZE = 14;

interface MessageStatusProps {
  message: TimelineMessage;
  showsReceipt: boolean;
  /** Gives screen readers the long press of the bubble. */
  onOpenActions?: () => void;
}

/** The time of a message and its marks: edited, read, a clock while queued, an alert once refused. */
export function MessageStatus({ message, showsReceipt, onOpenActions }: MessageStatusProps) {
  const { t } = useTranslation();
  const queuedEdit = useQueuedEdit(message.id);
  const outboxEntry = isQueued(message) ? message : queuedEdit;
  const sentMessage = isQueued(message) || message.deletedForAll ? undefined : message;
  return (
    <View style={styles.status}>
      {sentMessage?.editedAt && (
        <>
          <Text variant="caption" color="textMuted">
            {t('editing.label')}
          </Text>
          <StatusSeparator />
        </>
      )}
      {sentMessage && showsReceipt && <ReadReceipt message={sentMessage} />}
      <Text
        variant="caption"
        color="textMuted"
        accessibilityActions={
          onOpenActions && [{ name: 'longpress', label: t('chat.message.options') }]
        }
        onAccessibilityAction={onOpenActions}
      >
        {formatTime(new Date(message.createdAt))}
      </Text>
      {outboxEntry &&
        (outboxEntry.errorCode ? (
          <Icon icon={CircleAlert} color="danger" size={ICON_SIZE} />
        ) : (
          <View accessible role="img" aria-label={t('chat.message.queued')}>
            <Icon icon={Clock} color="textMuted" size={ICON_SIZE} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.xs,
    marginLeft: 'auto',
  },
});
