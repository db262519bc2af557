import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, opacities, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  checked?: boolean;
  disabled?: boolean;
  /** Without it the row is static text. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  chevron = false,
  destructive = false,
  role = 'button',
  checked,
  disabled = false,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={destructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.titles}>
        <Text
          weight={leading ? 'semiBold' : 'regular'}
          color={destructive ? 'danger' : 'text'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {chevron && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacities.disabled },
  titles: { flex: 1 },
  value: { maxWidth: '50%' },
}));
