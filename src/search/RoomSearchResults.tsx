import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SearchResult } from '../api/types';
import { EmptyState } from '../components/EmptyState';
import { ListSkeleton } from '../components/ListSkeleton';
import { Text } from '../components/Text';
import { VirtualList } from '../components/VirtualList';
import { RoomErrorState } from '../rooms/RoomErrorState';
import { sizes, spacing } from '../theme';
import { useRoomSearch } from '../work/useRoomSearch';
import { SearchResultRow } from './SearchResultRow';

interface RoomSearchResultsProps {
  roomId: string;
  query: string;
}

/** The notes, albums and photos of a room that match `query`. */
export function RoomSearchResults({ roomId, query }: RoomSearchResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, refetch, isSearching } = useRoomSearch(roomId, query);

  function openResult({ type, id, albumId }: SearchResult) {
    if (albumId) {
      navigation.navigate('Album', { roomId, albumId, photoId: type === 'photo' ? id : undefined });
    } else {
      navigation.navigate('Note', { roomId, noteId: id });
    }
  }

  if (error) return <RoomErrorState error={error} onRetry={refetch} />;
  if (!data || (isSearching && data.results.length === 0)) {
    return <ListSkeleton avatarSize={sizes.touchTarget} />;
  }
  if (data.results.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('notes.search.emptyTitle')}
        message={t('notes.search.emptyMessage')}
      />
    );
  }
  return (
    <VirtualList
      data={data.results}
      keyExtractor={result => result.id}
      renderItem={({ item }) => <SearchResultRow result={item} onPress={() => openResult(item)} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={
        data.hasMore ? (
          <Text variant="secondary" color="textMuted" align="center" style={styles.footer}>
            {t('notes.search.hasMore')}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
