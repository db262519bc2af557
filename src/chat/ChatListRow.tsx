import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Room } from '../api/types';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { formatListTime } from '../i18n/dateFormats';
import { useQueuedMessages } from '../outbox/useOutbox';
import { useDraft } from '../rooms/useDraft';
import { createThemedStyles, sizes, spacing } from '../theme';
import { RoomAvatar } from './RoomAvatar';
import { getRoomPreview } from './roomPreview';
import { getRoomTitle } from './roomTitle';
import { useToday } from './useToday';
import { useUserNames } from './useUserNames';

interface ChatListRowProps {
  room: Room;
  onPress: (roomId: string) => void;
}

export const ChatListRow = memo(function ChatListRow({ room, onPress }: ChatListRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const userNames = useUserNames();
  const today = useToday();
  const [draft] = useDraft(room.id);
  const queuedMessages = useQueuedMessages(room.id);

  const title = getRoomTitle(room, userNames);
  const preview = getRoomPreview({ room, draft, queuedMessages }, userNames, t);
  const time = formatListTime(new Date(room.lastActivityAt), today, t);
  const needsAttention = preview.state === 'draft' || preview.state === 'refused';
  const labelParts = [
    title,
    room.unreadCount > 0 && t('chat.unreadCount', { count: room.unreadCount }),
    room.muted && t('chat.list.muted'),
    preview.state === 'queued' && t('chat.message.queued'),
    preview.prefix ? `${preview.prefix} ${preview.text}` : preview.text,
    time,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(room.id)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RoomAvatar room={room} title={title} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text weight="semiBold" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {room.muted && (
            <View>
              <Icon icon={BellOff} color="textMuted" size={sizes.smallIcon} />
            </View>
          )}
          <Text variant="caption" color="textMuted" style={styles.time}>
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          {preview.state === 'queued' && (
            <Icon icon={Clock} color="textMuted" size={sizes.smallIcon} />
          )}
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.preview}>
            {preview.prefix && (
              <Text variant="secondary" color={needsAttention ? 'danger' : 'textMuted'}>
                {preview.prefix}{' '}
              </Text>
            )}
            {preview.text}
          </Text>
          {room.unreadCount > 0 && (
            <Badge value={room.unreadCount} tone={room.muted ? 'neutral' : 'solid'} />
          )}
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  pressed: { backgroundColor: colors.pressed },
  content: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { minHeight: 25, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  preview: { flex: 1 },
}));
