import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { MessagePreview } from '../api/types';
import { Text } from '../components/Text';
import { useMessageHandlers } from '../messages/MessageHandlers';
import { createThemedStyles, opacities, sizes, spacing } from '../theme';
import { useIsBlocked } from '../users/useBlocks';
import { useUserNames } from '../users/useUserNames';
import { MessageExcerpt } from './MessageExcerpt';
import { getPreviewText } from './previewText';

interface MessageQuoteProps {
  preview: MessagePreview;
  onLongPress?: () => void;
}

/** The message that a reply answers. Pressing it jumps there. */
export function MessageQuote({ preview, onLongPress }: MessageQuoteProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const userNames = useUserNames();
  const handlers = useMessageHandlers();
  const isBlocked = useIsBlocked(preview.senderId);
  return (
    <Pressable
      role="button"
      aria-label={t('chat.reply.quote', {
        name: userNames.getName(preview.senderId),
        text: isBlocked ? t('safety.collapsed.message') : getPreviewText(preview, userNames, t),
      })}
      onPress={() => handlers?.jumpToMessage(preview.seq)}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.quote, pressed && styles.pressed]}
    >
      {isBlocked ? (
        <Text variant="secondary" color="textMuted">
          {t('safety.collapsed.message')}
        </Text>
      ) : (
        <MessageExcerpt preview={preview} lineCount={2} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    margin: spacing.xs,
    marginBottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderRadius: spacing.sm,
    backgroundColor: colors.pressed,
  },
  pressed: { opacity: opacities.pressed },
}));
