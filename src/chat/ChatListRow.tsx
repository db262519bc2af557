import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Room } from '../api/types';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text, type TextProps } from '../components/Text';
import { useToday } from '../components/useToday';
import { formatListTime } from '../i18n/dateFormats';
import { useNativeModules } from '../native/NativeModulesContext';
import { ReadTick } from '../receipts/ReadTick';
import { RoomAvatar } from '../rooms/RoomAvatar';
import { getRoomTitle } from '../rooms/roomTitle';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { useIsBlocked } from '../users/useBlocks';
import { useUserNames } from '../users/useUserNames';
import { getPreviewSenderId } from './previewSender';
import { getRoomPreview, type RoomPreview } from './roomPreview';
import { useUnsentContent } from './useUnsentContent';

const PREFIX_STYLES: Record<RoomPreview['state'], Pick<TextProps, 'color' | 'weight'>> = {
  sent: { color: 'textMuted' },
  queued: { color: 'textMuted' },
  draft: { color: 'danger' },
  refused: { color: 'danger' },
  unconfirmed: { color: 'warning', weight: 'semiBold' },
};

interface ChatListRowProps {
  room: Room;
  onPress: (roomId: string) => void;
  onLongPress: (room: Room) => void;
}

export const ChatListRow = memo(function ChatListRow({
  room,
  onPress,
  onLongPress,
}: ChatListRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics, shortcuts } = useNativeModules();
  const userNames = useUserNames();
  const today = useToday();
  const unsentContent = useUnsentContent(room.id);

  const title = getRoomTitle(room, userNames);
  const preview = getRoomPreview({ room, ...unsentContent }, userNames, t);
  const isSenderBlocked = useIsBlocked(getPreviewSenderId(room, preview.state));
  const previewText = isSenderBlocked ? t('safety.collapsed.message') : preview.text;
  const time = formatListTime(new Date(room.lastActivityAt), today, t);
  const peerStatus = room.peerId && userNames.profiles[room.peerId]?.status;
  const { lastMessage } = room;
  const showsReceipt =
    room.type === 'direct' &&
    preview.state === 'sent' &&
    lastMessage?.senderId === userNames.currentUserId &&
    !lastMessage.deletedForAll &&
    !lastMessage.call &&
    !lastMessage.game;
  const labelParts = [
    title,
    room.unreadCount > 0 && t('chat.unreadCount', { count: room.unreadCount }),
    room.hasUnreadMention && t('chat.list.mentioned'),
    room.pinnedMessage && t('chat.list.pinned'),
    room.muted && t('chat.list.muted'),
    preview.state === 'queued' && t('chat.message.queued'),
    preview.prefix ? `${preview.prefix} ${previewText}` : previewText,
    time,
    peerStatus && t(`status.options.${peerStatus}`),
  ];

  function openActions() {
    haptics.trigger('longPress');
    onLongPress(room);
  }

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(room.id)}
      onLongPress={openActions}
      accessibilityActions={[{ name: 'longpress', label: t('safety.blockOrReport') }]}
      onAccessibilityAction={openActions}
      {...shortcuts.bindSecondaryClick(openActions)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RoomAvatar room={room} title={title} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text weight="semiBold" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {room.pinnedMessage && (
            <View>
              <Icon icon={Pin} color="textMuted" size={sizes.smallIcon} />
            </View>
          )}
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
              <Text variant="secondary" {...PREFIX_STYLES[preview.state]}>
                {preview.prefix}{' '}
              </Text>
            )}
            {previewText}
          </Text>
          {showsReceipt && <ReadTick message={lastMessage} />}
          {room.hasUnreadMention && (
            <View style={styles.mention}>
              <Icon icon={AtSign} color="onAccent" size={14} strokeWidth={2.5} />
            </View>
          )}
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
  mention: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
