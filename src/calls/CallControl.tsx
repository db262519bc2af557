import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useNativeModules } from '../native/NativeModulesContext';
import { opacities, radii, spacing, useTheme, type ColorName } from '../theme';

const CIRCLE_SIZE = 72;
const ICON_SIZE = 28;

const variantColors = {
  neutral: { background: 'border', icon: 'text' },
  selected: { background: 'text', icon: 'background' },
  answer: { background: 'successFill', icon: 'onScrim' },
  end: { background: 'dangerFill', icon: 'onScrim' },
} satisfies Record<string, { background: ColorName; icon: ColorName }>;

interface CallControlProps {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof variantColors;
  /** Makes the control a switch. */
  checked?: boolean;
  onPress: () => void;
}

/** A round button with its label below, large enough for a gloved thumb. */
export function CallControl({ icon, label, variant, checked, onPress }: CallControlProps) {
  const { colors } = useTheme();
  const { haptics } = useNativeModules();
  const { background, icon: iconColor } =
    variantColors[variant ?? (checked ? 'selected' : 'neutral')];
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      onPress={() => {
        haptics.trigger('selection');
        onPress();
      }}
      style={({ pressed }) => [styles.control, pressed && styles.pressed]}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={iconColor} size={ICON_SIZE} />
      </View>
      <Text variant="secondary" color="textMuted" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 160, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { opacity: opacities.pressed },
});
