import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, typography, useTheme } from '../theme';
import { Text } from './Text';
import { toneColors, type Tone } from './tones';

const MAX_DISPLAYED_COUNT = 99;
const VERTICAL_PADDING = 2;
const solidColors = { foreground: 'onAccent', background: 'accent' } as const;

interface BadgeProps {
  /** A short label, or a count, which is displayed as `99+` above 99. */
  value: string | number;
  tone?: Tone | 'solid';
}

export function Badge({ value, tone = 'solid' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tone === 'solid' ? solidColors : toneColors[tone];
  const { fontScale } = useWindowDimensions();
  // A single digit stays in a circle when the text is scaled.
  const minWidth = typography.caption.lineHeight * fontScale + 2 * VERTICAL_PADDING;
  const isCount = typeof value === 'number';
  return (
    <View
      style={[
        styles.badge,
        !isCount && styles.label,
        { minWidth, backgroundColor: colors[background] },
      ]}
    >
      <Text variant="caption" weight="semiBold" color={foreground} numberOfLines={1}>
        {isCount && value > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radii.pill,
  },
  label: { paddingHorizontal: spacing.sm },
});
