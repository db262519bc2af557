import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Icon } from './Icon';

interface CheckboxProps {
  checked: boolean;
  color?: 'accent' | 'success';
}

/** The indicator only. The row around it is the touch target and has `role="checkbox"`. */
export function Checkbox({ checked, color = 'accent' }: CheckboxProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.box, checked && styles[color]]}>
      {checked && <Icon icon={Check} color="onAccent" size={18} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textMuted,
    borderRadius: 8,
  },
  accent: { borderColor: colors.accent, backgroundColor: colors.accent },
  success: { borderColor: colors.success, backgroundColor: colors.success },
}));
