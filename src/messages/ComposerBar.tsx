import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { spacing, useTheme } from '../theme';

interface ComposerBarProps {
  icon: LucideIcon;
  tone: 'accent' | 'warning';
  cancelLabel: string;
  onCancel: () => void;
  children: ReactNode;
}

/** An option of the message being written, shown above the input. */
export function ComposerBar({ icon, tone, cancelLabel, onCancel, children }: ComposerBarProps) {
  const { colors } = useTheme();
  const backgroundColor = tone === 'warning' ? colors.warningSoft : colors.surface;
  return (
    <View style={[styles.bar, { backgroundColor, borderTopColor: colors.border }]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>{children}</View>
      <IconButton icon={X} color="textMuted" label={cancelLabel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
  content: { flex: 1, marginLeft: spacing.md },
});
