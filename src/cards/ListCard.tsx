import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { spacing } from '../theme';

interface ListCardProps {
  label: string;
  children: ReactNode;
}

/** The frame of one task or record. */
export function ListCard({ label, children }: ListCardProps) {
  return (
    <View role="group" aria-label={label}>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
