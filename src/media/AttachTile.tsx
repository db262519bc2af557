import type { LucideIcon } from 'lucide-react-native';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, spacing, type ColorName } from '../theme';

/** Four labels fit side by side from this window width, at a font scale of 1. */
const FOUR_COLUMN_MIN_WIDTH = 340;

export interface AttachTileProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function AttachTile({ icon, label, color = 'accent', onPress }: AttachTileProps) {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth / fontScale < FOUR_COLUMN_MIN_WIDTH ? '33.3%' : '25%';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, { width }, pressed && styles.pressed]}
    >
      <View style={styles.iconFrame}>
        <Icon icon={icon} color={color} size={26} />
      </View>
      <Text variant="secondary" align="center" numberOfLines={2}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  iconFrame: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { opacity: opacities.pressed },
}));
