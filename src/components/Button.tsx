import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  opacities,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'secondary' | 'warning' | 'danger' | 'text' | 'link';

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  warning: 'onWarningFill',
  danger: 'onAccent',
  text: 'accent',
  link: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `text` is a centred button without a fill; `link` aligns with the text above it. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  loading = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = disabled ? 'textMuted' : labelColors[variant];
  const isFilled = variant === 'primary' || variant === 'warning' || variant === 'danger';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        disabled && isFilled && styles.disabledFill,
        pressed && styles.pressed,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!loading && icon && <Icon icon={icon} color={labelColor} size={20} />}
      <Text
        weight="semiBold"
        color={labelColor}
        align={variant === 'link' ? undefined : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  warning: { backgroundColor: colors.warningFill },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.touchTarget },
  link: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', paddingHorizontal: 0 },
  disabledFill: { backgroundColor: colors.surfaceRaised },
  pressed: { opacity: opacities.pressed },
  label: { flexShrink: 1 },
}));
