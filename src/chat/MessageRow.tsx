import { memo } from 'react';
import { View } from 'react-native';

import { isImportant, isQueued, type TimelineMessage } from '../messages/timelineRows';
import { useQueuedEdit } from '../outbox/useOutbox';
import { ReactionChips } from '../reactions/ReactionChips';
import { CollapsedMessage } from '../safety/CollapsedMessage';
import { useCurrentUser } from '../state/useSession';
import { createThemedStyles, spacing } from '../theme';
import { useIsBlocked } from '../users/useBlocks';
import { MessageBubble } from './MessageBubble';
import { SENDER_AVATAR_SIZE, SenderAvatar, SenderName } from './MessageSender';
import { RefusalFrame } from './RefusalFrame';
import { RefusalNotice } from './RefusalNotice';
import { RefusedEditNotice } from './RefusedEditNotice';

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
  const isOwn = useCurrentUser().id === senderId;
  const showsSender = !isOwn && onSenderPress !== undefined;
  const isSenderBlocked = useIsBlocked(senderId);
  const queuedEdit = useQueuedEdit(message.id);
  const bubble = (
    <>
      <MessageBubble message={message} isOwn={isOwn} />
      {!isQueued(message) && message.reactions && <ReactionChips message={message} isOwn={isOwn} />}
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
      {isHighlighted && <View style={styles.highlightBar} />}
      {showsSender && !isFirstInGroup && <View style={styles.avatar} />}
      {showsSender && isFirstInGroup && (
        <SenderAvatar senderId={senderId} onPress={onSenderPress} />
      )}
      <View style={[styles.content, isOwn && styles.ownContent]}>
        {showsSender && isFirstInGroup && <SenderName senderId={senderId} />}
        {isSenderBlocked ? (
          <CollapsedMessage key={message.id} isImportant={isImportant(message)}>
            {bubble}
          </CollapsedMessage>
        ) : (
          bubble
        )}
        {isQueued(message) && message.errorCode && (
          <RefusalFrame>
            <RefusalNotice entryId={message.id} errorCode={message.errorCode} />
          </RefusalFrame>
        )}
        {queuedEdit?.errorCode && (
          <RefusedEditNotice
            entryId={queuedEdit.id}
            errorCode={queuedEdit.errorCode}
            text={queuedEdit.text}
          />
        )}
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
  highlightBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    backgroundColor: colors.accent,
  },
  avatar: { width: SENDER_AVATAR_SIZE },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
  ownContent: { alignItems: 'flex-end' },
}));
