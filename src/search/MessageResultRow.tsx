import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Room } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useToday } from '../components/useToday';
import { formatListTime } from '../i18n/dateFormats';
import { RoomAvatar } from '../rooms/RoomAvatar';
import { getRoomTitle } from '../rooms/roomTitle';
import type { MessageSearchResult } from '../rooms/useMessageSearch';
import { createThemedStyles, sizes, spacing, typography } from '../theme';
import { Avatar } from '../users/Avatar';
import { useIsBlocked } from '../users/useBlocks';
import { useUserNames } from '../users/useUserNames';
import { HighlightedText } from './HighlightedText';

const AVATAR_SIZE = 52;

interface MessageResultRowProps {
  result: MessageSearchResult;
  /** Given when the results span rooms. The row then leads with the room, not the sender. */
  room?: Room;
  onPress: (roomId: string, seq: number) => void;
}

export function MessageResultRow({ result, room, onPress }: MessageResultRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const userNames = useUserNames();
  const today = useToday();
  const { roomId, seq, senderId, createdAt } = result.message;
  const sender = userNames.profiles[senderId];
  const senderName = userNames.getName(senderId);
  const title = room ? getRoomTitle(room, userNames) : senderName;
  const subtitle = title === senderName ? undefined : senderName;
  const time = formatListTime(new Date(createdAt), today, t);
  const snippet = useIsBlocked(senderId)
    ? { text: t('safety.collapsed.message'), start: 0, length: 0 }
    : result.snippet;
  const labelParts = [
    result.isFileName && t('media.kinds.file'),
    snippet.text,
    subtitle,
    title,
    time,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(roomId, seq)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.avatar}>
        {room ? (
          <RoomAvatar room={room} title={title} size={AVATAR_SIZE} />
        ) : (
          <Avatar
            id={senderId}
            name={sender?.displayName ?? senderName}
            photoId={sender?.avatarId}
            size={AVATAR_SIZE}
          />
        )}
      </View>
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text weight="semiBold" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
        {subtitle && (
          <Text variant="caption" weight="semiBold" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        <View style={styles.snippet}>
          {result.isFileName && (
            <View style={styles.fileIcon}>
              <Icon icon={Paperclip} color="textMuted" size={sizes.smallIcon} />
            </View>
          )}
          <HighlightedText snippet={snippet} variant="secondary" style={styles.fill} />
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.lg },
  pressed: { backgroundColor: colors.pressed },
  avatar: { paddingVertical: spacing.md },
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  snippet: { flexDirection: 'row', gap: spacing.xs },
  fileIcon: { height: typography.secondary.lineHeight, justifyContent: 'center' },
  fill: { flex: 1 },
}));
