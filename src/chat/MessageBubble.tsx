import { Pressable } from 'react-native';

import { ImportantContent } from '../important/ImportantContent';
import { useAttachmentWidth } from '../media/MessageAttachments';
import { createThemedStyles, radii } from '../theme';
import { ATTACHMENT_INSET, MessageBody } from './MessageBody';
import { useMessageHandlers } from './MessageHandlers';
import { MessageStatus } from './MessageStatus';
import { hasAttachments, isImportant, isQueued, type TimelineMessage } from './timelineRows';

const TAIL_RADIUS = 4;
const BORDER_WIDTH = 1;
const LONG_PRESS_DELAY_MS = 350;
/** Keeps a touch that starts a scroll from dimming the bubble. */
const PRESS_DELAY_MS = 100;

interface MessageBubbleProps {
  message: TimelineMessage;
  isOwn: boolean;
}

export function MessageBubble({ message, isOwn }: MessageBubbleProps) {
  const styles = useStyles();
  const handlers = useMessageHandlers();
  const attachmentWidth = useAttachmentWidth();
  const openActions = isQueued(message) ? undefined : () => handlers?.openActions(message.id);
  const status = <MessageStatus message={message} onOpenActions={openActions} />;

  return (
    // The links and buttons inside must stay reachable for screen readers.
    <Pressable
      accessible={false}
      delayLongPress={LONG_PRESS_DELAY_MS}
      unstable_pressDelay={PRESS_DELAY_MS}
      onLongPress={openActions}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.incoming,
        isImportant(message) && styles.important,
        hasAttachments(message) && {
          width: attachmentWidth + 2 * (ATTACHMENT_INSET + BORDER_WIDTH),
        },
        pressed && openActions && styles.pressed,
      ]}
    >
      {isImportant(message) ? (
        <ImportantContent message={message} status={status}>
          <MessageBody message={message} onLongPress={openActions} />
        </ImportantContent>
      ) : (
        <MessageBody message={message} status={status} onLongPress={openActions} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  bubble: { maxWidth: '100%', borderWidth: BORDER_WIDTH, borderRadius: radii.card },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.accentSoft,
    backgroundColor: colors.accentSoft,
  },
  incoming: {
    borderTopLeftRadius: TAIL_RADIUS,
    borderColor: scheme === 'dark' ? colors.surfaceRaised : colors.border,
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
  },
  important: { width: '100%', borderColor: colors.warning, backgroundColor: colors.surface },
  pressed: { opacity: 0.85 },
}));
