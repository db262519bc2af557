import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../components/Skeleton';
import { radii, spacing } from '../theme';

const BUBBLES = [
  { width: 220, height: 64, alignSelf: 'flex-start' },
  { width: 140, height: 40, alignSelf: 'flex-start' },
  { width: 190, height: 40, alignSelf: 'flex-end' },
  { width: 240, height: 64, alignSelf: 'flex-start' },
  { width: 120, height: 40, alignSelf: 'flex-end' },
] as const;

export function MessageListSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {BUBBLES.map(({ alignSelf, ...size }) => (
        <Skeleton key={size.width} {...size} radius={radii.card} style={{ alignSelf }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
    overflow: 'hidden',
  },
});
