import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';

import { createThemedStyles, opacities, radii, sizes, type ColorName } from '../theme';
import { Icon } from './Icon';

type IconButtonVariant = 'plain' | 'soft' | 'filled' | 'answer' | 'end';

const iconColors: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  soft: 'accent',
  filled: 'onAccent',
  answer: 'onScrim',
  end: 'onScrim',
};

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = iconColors[variant],
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <Icon icon={icon} color={color} />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radii.pill,
  },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  soft: { backgroundColor: colors.accentSoft },
  filled: { backgroundColor: colors.accent },
  answer: { backgroundColor: colors.successFill },
  end: { backgroundColor: colors.dangerFill },
  pressed: { backgroundColor: colors.pressed, opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
}));
