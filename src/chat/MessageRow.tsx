import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../components/Text';
import { Avatar } from '../media/Avatar';
import { ReactionChips } from '../reactions/ReactionChips';
import { CollapsedMessage } from '../safety/CollapsedMessage';
import { useCurrentUser } from '../session/useSession';
import { createThemedStyles, opacities, spacing } from '../theme';
import { useIsBlocked } from '../users/useBlocks';
import { useProfile } from '../users/useProfiles';
import { MessageBubble } from './MessageBubble';
import { RefusalNotice } from './RefusalNotice';
import { RefusedEditNotice } from './RefusedEditNotice';
import { isImportant, isQueued, type TimelineMessage } from './timelineRows';

const AVATAR_SIZE = 32;

interface MessageRowProps {
  message: TimelineMessage;
  senderId: string;
  isFirstInGroup: boolean;
  /** Marks the message that the user has jumped to. */
  isHighlighted?: boolean;
  /** Given in group rooms, where other users' messages show their sender. */
  onSenderPress?: (userId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  senderId,
  isFirstInGroup,
  isHighlighted = false,
  onSenderPress,
}: MessageRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === senderId;
  const sender = useProfile(senderId);
  const senderName = sender?.displayName ?? t('chat.unknownUser');
  const showsSender = !isOwn && onSenderPress !== undefined;
  const isSenderBlocked = useIsBlocked(senderId);
  const bubble = (
    <>
      <MessageBubble message={message} isOwn={isOwn} />
      {!isQueued(message) && <ReactionChips message={message} isOwn={isOwn} />}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        isOwn && styles.ownRow,
        isFirstInGroup && styles.firstRow,
        isHighlighted && styles.highlighted,
      ]}
    >
      {showsSender && !isFirstInGroup && <View style={styles.avatar} />}
      {showsSender && isFirstInGroup && (
        <Pressable
          role="button"
          aria-label={t('chat.room.openProfile', { name: senderName })}
          hitSlop={spacing.sm}
          onPress={() => onSenderPress(senderId)}
          style={({ pressed }) => [styles.avatar, pressed && styles.pressed]}
        >
          <Avatar id={senderId} name={senderName} photoId={sender?.avatarId} size={AVATAR_SIZE} />
        </Pressable>
      )}
      <View style={[styles.content, isOwn && styles.ownContent]}>
        {showsSender && isFirstInGroup && (
          <Text variant="caption" weight="semiBold" color="textMuted" numberOfLines={1}>
            {senderName}
          </Text>
        )}
        {isSenderBlocked ? (
          <CollapsedMessage key={message.id} isImportant={isImportant(message)}>
            {bubble}
          </CollapsedMessage>
        ) : (
          bubble
        )}
        {isQueued(message) && message.errorCode && (
          <RefusalNotice entryId={message.id} errorCode={message.errorCode} />
        )}
        {isOwn && <RefusedEditNotice messageId={message.id} />}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxl + spacing.sm,
  },
  ownRow: { paddingLeft: spacing.xxl + spacing.xl, paddingRight: spacing.md },
  firstRow: { marginTop: spacing.sm },
  highlighted: { backgroundColor: colors.highlight },
  avatar: { width: AVATAR_SIZE },
  pressed: { opacity: opacities.pressed },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
  ownContent: { alignItems: 'flex-end' },
}));
