import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '../components/Icon';
import { createThemedStyles, opacities, sizes, spacing } from '../theme';
import { ConfirmationMeter } from './ConfirmationMeter';
import type { ConfirmationProgress } from './importance';

interface ProgressButtonProps {
  progress: ConfirmationProgress;
  onPress: () => void;
}

/** The progress of an important message, which opens the list of its recipients. */
export function ProgressButton({ progress, onPress }: ProgressButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('important.progress', { ...progress })}
      onPress={onPress}
      style={({ pressed }) => [styles.progress, pressed && styles.pressed]}
    >
      <ConfirmationMeter progress={progress} />
      <Icon icon={ChevronRight} color="textMuted" size={20} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  pressed: { opacity: opacities.pressed },
}));
