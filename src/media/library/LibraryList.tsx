import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { getErrorMessage } from '../../i18n/errors';
import type { useRoomMedia } from '../../rooms/useRoomMedia';
import { spacing, useTheme } from '../../theme';
import type { LibraryEntry } from './libraryEntries';

export const LIBRARY_PADDING = spacing.sm;

interface LibraryListProps<Item> {
  query: ReturnType<typeof useRoomMedia>;
  entries: LibraryEntry<Item>[];
  renderEntry: (entry: LibraryEntry<Item>, index: number) => ReactElement;
  columnCount?: number;
  skeleton?: ReactElement;
  emptyIcon: LucideIcon;
  emptyTitle: string;
}

/** One paginated category of a room's media, with its loading, empty and error states. */
export function LibraryList<Item>({
  query,
  entries,
  renderEntry,
  columnCount,
  skeleton = <ListSkeleton />,
  emptyIcon,
  emptyTitle,
}: LibraryListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data, error, refetch, hasMore, loadMore, isLoadingMore, moreError } = query;

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return skeleton;
  if (entries.length === 0 && !hasMore) {
    return (
      <EmptyState icon={emptyIcon} title={emptyTitle} message={t('media.library.emptyMessage')} />
    );
  }
  return (
    <VirtualList
      data={entries}
      numColumns={columnCount}
      keyExtractor={entry => entry.key}
      renderItem={({ item, index }) => renderEntry(item, index)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReached={hasMore && !moreError ? loadMore : undefined}
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingMore && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
          )}
          {moreError && (
            <>
              <Text role="alert" variant="secondary" color="danger" align="center">
                {getErrorMessage(moreError, t)}
              </Text>
              <Button variant="text" label={t('common.retry')} onPress={loadMore} />
            </>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIBRARY_PADDING },
  // The minimum height reserves the spinner's space, so that it appears inside the viewport.
  footer: { minHeight: 64, padding: spacing.lg },
});
