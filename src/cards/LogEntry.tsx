import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, spacing, type ColorName } from '../theme';
import { CardText } from './CardText';

interface LogEntryProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  /** What happened, and when. */
  status: string;
  note?: string;
  children?: ReactNode;
}

/** One line of a history: a step, a decision or a tick. */
export function LogEntry({ icon, color, title, status, note, children }: LogEntryProps) {
  return (
    <View role="listitem" style={styles.entry}>
      <Icon icon={icon} color={color} size={20} />
      <View style={styles.content}>
        <View accessible>
          <Text variant="secondary" weight="medium">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {status}
          </Text>
        </View>
        {note ? <CardText text={note} /> : null}
        {children}
      </View>
    </View>
  );
}

export function Log({ children }: { children: ReactNode }) {
  const logStyles = useLogStyles();
  return (
    <View role="list" style={logStyles.log}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
});

const useLogStyles = createThemedStyles(({ colors }) => ({
  log: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
