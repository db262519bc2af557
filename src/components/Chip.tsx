import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** A smaller line above `label`. */
  overline?: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One option of a row from which one is chosen. */
export function Chip({ label, overline, isSelected, onPress, style }: ChipProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-label={overline ? `${overline} ${label}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}
    >
      {overline ? (
        <Text variant="caption" color={isSelected ? 'onAccent' : 'textMuted'} numberOfLines={1}>
          {overline}
        </Text>
      ) : null}
      <Text weight="semiBold" color={isSelected ? 'onAccent' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.accent },
  pressed: { opacity: opacities.pressed },
}));
