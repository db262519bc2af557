import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { MessageBody } from './MessageBody';
import { MessageStatus } from './MessageStatus';
import type { TimelineMessage } from './timelineRows';

const TAIL_RADIUS = 4;

interface MessageBubbleProps {
  message: TimelineMessage;
  isOwn: boolean;
}

export function MessageBubble({ message, isOwn }: MessageBubbleProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.bubble, isOwn ? styles.own : styles.incoming]}>
      <MessageBody message={message} />
      <MessageStatus message={message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  // The status follows a short text on its line and wraps below a long one.
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.accentSoft },
  incoming: {
    borderTopLeftRadius: TAIL_RADIUS,
    backgroundColor: scheme === 'dark' ? colors.surfaceRaised : colors.surface,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.surfaceRaised : colors.border,
  },
}));
