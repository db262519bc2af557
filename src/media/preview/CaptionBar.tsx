import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { countCodePoints, LIMITS } from '../../api/limits';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../../theme';

const MAX_VISIBLE_LINE_COUNT = 3;

interface CaptionBarProps {
  caption: string;
  onCaptionChange: (caption: string) => void;
  submitLabel: string;
  submitIcon?: LucideIcon;
  isSubmitting?: boolean;
  errorMessage?: string;
  onSubmit: () => void;
}

export function CaptionBar({
  caption,
  onCaptionChange,
  submitLabel,
  submitIcon,
  isSubmitting,
  errorMessage,
  onSubmit,
}: CaptionBarProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const limit = LIMITS.messageTextMaxLength;
  const isTooLong = countCodePoints(caption.trim()) > limit;
  return (
    <View style={styles.bar}>
      <TextInput
        multiline
        aria-label={t('media.preview.caption')}
        placeholder={t('media.preview.caption')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        value={caption}
        onChangeText={onCaptionChange}
        style={styles.input}
      />
      <FieldError message={isTooLong ? t('errors.maxLength', { limit }) : errorMessage} />
      <Button
        label={submitLabel}
        icon={submitIcon}
        disabled={isTooLong}
        loading={isSubmitting}
        onPress={onSubmit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { gap: spacing.sm, padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  input: {
    ...typography.body,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINE_COUNT + 2 * spacing.md,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
    borderRadius: sizes.touchTarget / 2,
  },
}));
