import Pin from 'lucide-react-native/icons/pin';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MessagePreview } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { createThemedStyles, sizes, spacing } from '../theme';
import { useIsBlocked } from '../users/useBlocks';
import { useUserNames } from '../users/useUserNames';
import { getPreviewText } from './previewText';

interface PinBarProps {
  preview: MessagePreview;
  onPress: (seq: number) => void;
}

export function PinBar({ preview, onPress }: PinBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const userNames = useUserNames();
  const isBlocked = useIsBlocked(preview.senderId);
  const text = isBlocked ? t('safety.collapsed.message') : getPreviewText(preview, userNames, t);
  return (
    <Pressable
      role="button"
      aria-label={t('chat.pin.label', { text })}
      onPress={() => onPress(preview.seq)}
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
    >
      <View>
        <Icon icon={Pin} color="accent" size={18} />
      </View>
      <Text variant="secondary" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      {!isBlocked && preview.attachment && preview.kind !== 'voice' && (
        <AttachmentThumbnail attachment={preview.attachment} size={36} />
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceRaised },
  text: { flex: 1 },
}));
