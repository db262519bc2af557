import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../components/Icon';
import { OptionSheet } from '../components/OptionSheet';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';

const ALL = 'all';

interface FilterButtonProps<Value extends string> {
  label: string;
  /** The title of the option that turns the filter off. */
  allTitle: string;
  options: { value: Value; title: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterButton<Value extends string>({
  label,
  allTitle,
  options,
  value,
  onChange,
}: FilterButtonProps<Value>) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = options.find(option => option.value === value)?.title ?? allTitle;
  const color = value ? 'accent' : 'text';
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${title}`}
        onPress={() => setIsSheetVisible(true)}
        style={({ pressed }) => [styles.button, value && styles.active, pressed && styles.pressed]}
      >
        <Text
          variant="secondary"
          weight="semiBold"
          color={color}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon icon={ChevronDown} color={color} size={20} />
      </Pressable>
      <OptionSheet<Value | typeof ALL>
        visible={isSheetVisible}
        title={label}
        options={[{ value: ALL, title: allTitle }, ...options]}
        value={value ?? ALL}
        onChange={choice => onChange(choice === ALL ? undefined : choice)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  active: { backgroundColor: colors.accentSoft },
  pressed: { opacity: opacities.pressed },
  title: { flex: 1 },
}));
