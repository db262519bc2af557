import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Text } from './Text';
import { toneColors, type Tone } from './tones';

const MAX_DISPLAYED_COUNT = 99;
const solidColors = { foreground: 'onAccent', background: 'accent' } as const;

interface BadgeProps {
  /** A short label, or a count, which is displayed as `99+` above 99. */
  value: string | number;
  tone?: Tone | 'solid';
}

export function Badge({ value, tone = 'solid' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tone === 'solid' ? solidColors : toneColors[tone];
  const isCount = typeof value === 'number';
  return (
    <View style={[styles.badge, !isCount && styles.label, { backgroundColor: colors[background] }]}>
      <Text variant="caption" weight="semiBold" color={foreground} numberOfLines={1}>
        {isCount && value > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { paddingHorizontal: spacing.sm },
});
