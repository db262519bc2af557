import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Avatar } from '../components/Avatar';
import { Text } from '../components/Text';
import { useCurrentUser } from '../session/useSession';
import { opacities, spacing } from '../theme';
import { useProfile } from '../users/useProfiles';
import { MessageBubble } from './MessageBubble';
import { RefusalNotice } from './RefusalNotice';
import { isQueued, type TimelineMessage } from './timelineRows';

const AVATAR_SIZE = 32;

interface MessageRowProps {
  message: TimelineMessage;
  senderId: string;
  isFirstInGroup: boolean;
  /** Given in group rooms, where other users' messages show their sender. */
  onSenderPress?: (userId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  senderId,
  isFirstInGroup,
  onSenderPress,
}: MessageRowProps) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === senderId;
  const senderName = useProfile(senderId)?.displayName ?? t('chat.unknownUser');
  const showsSender = !isOwn && onSenderPress !== undefined;

  return (
    <View style={[styles.row, isOwn && styles.ownRow, isFirstInGroup && styles.firstRow]}>
      {showsSender && !isFirstInGroup && <View style={styles.avatar} />}
      {showsSender && isFirstInGroup && (
        <Pressable
          role="button"
          aria-label={t('chat.room.openProfile', { name: senderName })}
          hitSlop={spacing.sm}
          onPress={() => onSenderPress(senderId)}
          style={({ pressed }) => [styles.avatar, pressed && styles.pressed]}
        >
          <Avatar id={senderId} name={senderName} size={AVATAR_SIZE} />
        </Pressable>
      )}
      <View style={[styles.content, isOwn && styles.ownContent]}>
        {showsSender && isFirstInGroup && (
          <Text variant="caption" weight="semiBold" color="textMuted" numberOfLines={1}>
            {senderName}
          </Text>
        )}
        <MessageBubble message={message} isOwn={isOwn} />
        {isQueued(message) && message.errorCode && (
          <RefusalNotice entryId={message.id} errorCode={message.errorCode} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxl + spacing.sm,
  },
  ownRow: { paddingLeft: spacing.xxl + spacing.xl, paddingRight: spacing.md },
  firstRow: { paddingTop: spacing.md },
  avatar: { width: AVATAR_SIZE },
  pressed: { opacity: opacities.pressed },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
  ownContent: { alignItems: 'flex-end' },
});
