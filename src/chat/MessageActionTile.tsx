import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Icon } from '../components/Icon';
import { useCloseSheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, spacing } from '../theme';

interface MessageActionTileProps {
  icon: LucideIcon;
  title: string;
  onPress: () => void;
}

/** A `SheetAction` that shares its row with others. */
export function MessageActionTile({ icon, title, onPress }: MessageActionTileProps) {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() => closeSheet(onPress)}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <Icon icon={icon} color="accent" />
      <Text variant="caption" weight="medium" align="center">
        {title}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  pressed: { opacity: opacities.pressed },
}));
