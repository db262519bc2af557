import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, spacing, type ColorName } from '../theme';

export interface AttachTileProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function AttachTile({ icon, label, color = 'accent', onPress }: AttachTileProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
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
  tile: { width: '25%', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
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
