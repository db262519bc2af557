import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../components/Card';
import { Skeleton } from '../components/Skeleton';
import { spacing } from '../theme';

const TITLE_WIDTHS = [220, 170, 200, 150];

export function CardListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map(titleWidth => (
        <Card key={titleWidth} style={styles.card}>
          <Skeleton width={88} height={12} />
          <Skeleton width={titleWidth} height={18} />
          <Skeleton width={titleWidth - 40} height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.lg },
  card: { gap: spacing.md },
});
