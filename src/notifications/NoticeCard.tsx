import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { spacing } from '../theme';

/** Below this width for the text, the buttons move to a row of their own. */
const MIN_SUMMARY_WIDTH = 210;

interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Text buttons. */
  children: ReactNode;
}

export function NoticeCard({ icon, title, message, children }: NoticeCardProps) {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <Icon icon={icon} color="warning" />
        <View style={styles.text}>
          <Text variant="secondary" weight="semiBold">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.xs,
  },
  summary: {
    flexGrow: 1,
    flexBasis: MIN_SUMMARY_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto' },
});
