import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = [140, 110, 160, 96, 132, 150, 104];

interface ListSkeletonProps {
  avatarSize?: number;
}

/** The loading state of a list whose rows have an avatar and two lines of text. */
export function ListSkeleton({ avatarSize = 52 }: ListSkeletonProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {TITLE_WIDTHS.map(titleWidth => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton width={avatarSize} height={avatarSize} />
          <View style={styles.lines}>
            <Skeleton width={titleWidth} height={14} />
            <Skeleton width={titleWidth + 56} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { gap: spacing.md },
});
