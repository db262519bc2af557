import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';

interface SpeedButtonProps {
  speed: number;
  onPress: () => void;
}

export function SpeedButton({ speed, onPress }: SpeedButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('voice.speed', { speed })}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={styles.chip}>
        <Text variant="caption" weight="bold" align="center" numberOfLines={1}>
          {speed}×
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  chip: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.track },
  pressed: { opacity: opacities.pressed },
}));
