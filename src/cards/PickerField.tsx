import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { FieldError } from '../components/FieldError';
import { Icon } from '../components/Icon';
import { InputFrame } from '../components/InputFrame';
import { Text } from '../components/Text';
import { opacities, spacing } from '../theme';

interface PickerFieldProps {
  label: string;
  icon: LucideIcon;
  placeholder: string;
  value?: string;
  error?: string;
  onPress: () => void;
}

/** A form field whose value is chosen in a sheet. */
export function PickerField({ label, icon, placeholder, value, error, onPress }: PickerFieldProps) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondary" weight="semiBold">
        {label}
      </Text>
      <Pressable
        role="button"
        aria-label={`${label}, ${value || placeholder}`}
        onPress={handlePress}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <InputFrame isFocused={false} isInvalid={Boolean(error)} style={styles.frame}>
          <Icon icon={icon} color="accent" />
          <Text color={value ? 'text' : 'textMuted'} numberOfLines={3} style={styles.value}>
            {value || placeholder}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" size={20} />
        </InputFrame>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  pressed: { opacity: opacities.pressed },
  frame: { gap: spacing.md, padding: spacing.md },
  value: { flex: 1 },
});
