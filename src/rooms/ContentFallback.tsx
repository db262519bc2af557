import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CachedQuery } from '../cache/useCachedQuery';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Skeleton } from '../components/Skeleton';
import { translateErrorCode } from '../i18n/errors';
import { spacing } from '../theme';
import { RoomErrorState } from './RoomErrorState';

const SKELETON_TITLE_WIDTHS = [150, 110, 170, 130];

/** Replaces a room's content that is loading, has failed to load or has been deleted. */
export function ContentFallback({ query: { error, refetch } }: { query: CachedQuery<unknown> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (error?.code === 'note_not_found' || error?.code === 'album_not_found') {
    return (
      <EmptyState
        icon={Trash}
        tone="neutral"
        title={translateErrorCode(error.code, t)}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    );
  }
  if (error) return <RoomErrorState error={error} onRetry={refetch} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {SKELETON_TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.card}>
          <Skeleton width={width} height={16} />
          <Skeleton width={width + 70} height={12} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', gap: spacing.md, padding: spacing.lg },
  card: { gap: spacing.lg, paddingVertical: spacing.xl },
});
