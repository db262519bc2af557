import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { formatTime } from '../i18n/dateFormats';
import { spacing } from '../theme';
import { isQueued, type TimelineMessage } from './timelineRows';

const ICON_SIZE = 14;

interface MessageStatusProps {
  message: TimelineMessage;
}

/** The time of a message, with a clock while it is queued and an alert once it is refused. */
export function MessageStatus({ message }: MessageStatusProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <Text variant="caption" color="textMuted">
        {formatTime(new Date(message.createdAt))}
      </Text>
      {isQueued(message) &&
        (message.errorCode ? (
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
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
