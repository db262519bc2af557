import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { toneColors, type Tone } from './tones';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  /** A rounded notice inside padded content, instead of a full-width strip below the header. */
  inset?: boolean;
}

export function Banner({ icon, message, tone = 'warning', inset = false }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, inset && styles.inset, { backgroundColor: colors[background] }]}
    >
      <View>
        <Icon icon={icon} color={foreground} size={inset ? sizes.icon : sizes.smallIcon} />
      </View>
      <Text variant="secondary" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inset: {
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  message: { flexShrink: 1, minWidth: 0 },
});
