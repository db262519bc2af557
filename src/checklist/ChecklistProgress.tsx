import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '../api/types';
import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { convertToPercent } from '../media/formats';
import { ProgressBar } from '../media/ProgressBar';
import { spacing } from '../theme';

export function ChecklistProgress({ items }: { items: ChecklistItem[] }) {
  const { t } = useTranslation();
  const total = items.length;
  const doneCount = items.filter(item => item.done).length;
  const isComplete = doneCount === total;
  const label = isComplete ? t('checklist.allDone') : t('checklist.progress', { doneCount, total });
  const color = isComplete ? 'success' : 'accent';
  return (
    <Card style={styles.card}>
      <View style={styles.labels}>
        <Text variant="lead" weight="semiBold" aria-live="polite" style={styles.count}>
          {label}
        </Text>
        <Text weight="semiBold" color={color}>{`${convertToPercent(doneCount / total)}%`}</Text>
      </View>
      <ProgressBar label={label} progress={doneCount / total} color={color} height={spacing.sm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  count: { flex: 1 },
});
