import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CachedQuery } from '../cache/useCachedQuery';
import { Skeleton } from '../components/Skeleton';
import { ContentFallback } from '../rooms/ContentFallback';
import { radii, spacing } from '../theme';
import { TileGrid } from './TileGrid';

const SKELETON_TILES = Array.from({ length: 4 }, (_value, index) => ({ id: String(index) }));

/** Replaces a grid of albums or photos that is loading, has failed to load or has been deleted. */
export function TileGridFallback({ query }: { query: CachedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.error) return <ContentFallback query={query} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.grid}>
      <TileGrid
        items={SKELETON_TILES}
        renderTile={(_tile, _index, tileSize) => (
          <>
            <Skeleton width={tileSize} height={tileSize} radius={radii.photo} />
            <Skeleton width={tileSize * 0.6} height={14} style={styles.caption} />
          </>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  caption: { marginVertical: spacing.md },
});
