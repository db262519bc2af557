import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { Room } from '../api/types';
import { SectionLabel } from '../components/SectionLabel';
import { VirtualList } from '../components/VirtualList';
import { useMessageSearch } from '../rooms/useMessageSearch';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { useRooms } from '../rooms/useRooms';
import { spacing } from '../theme';
import { MessageResultRow } from './MessageResultRow';
import { SearchFooter, SearchPlaceholder } from './MessageSearchStatus';
import { buildSearchRows, type SearchRow } from './searchRows';

interface MessageSearchResultsProps {
  query: string;
  /** Limits the search to one room. */
  roomId?: string;
  /** The rooms whose title matches, listed above the messages. */
  matchingRooms?: Room[];
  renderRoom?: (room: Room) => ReactElement;
}

export function MessageSearchResults({
  query,
  roomId,
  matchingRooms,
  renderRoom,
}: MessageSearchResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRoom } = useRoomNavigation();
  const { data: rooms = [] } = useRooms();
  const search = useMessageSearch(query, roomId);
  const { data: results = [], error, moreError, refetch, loadMore } = search;

  function openMessage(messageRoomId: string, seq: number) {
    Keyboard.dismiss();
    if (roomId) navigation.navigate('Room', { roomId, seq, isSearchResult: true });
    else openRoom(messageRoomId, seq);
  }

  function renderRow(row: SearchRow) {
    if (row.type === 'room') return renderRoom?.(row.room) ?? null;
    if (row.type === 'label') {
      return <SectionLabel style={styles.label}>{t(`messageSearch.${row.key}`)}</SectionLabel>;
    }
    const room = roomId ? undefined : row.room;
    return <MessageResultRow result={row.result} room={room} onPress={openMessage} />;
  }

  const rows = buildSearchRows({ rooms, matchingRooms, results });
  const status = {
    isLoading: search.isSearching || search.hasMore,
    error: error ?? (search.isLoadingMore ? null : moreError),
    onRetry: error ? refetch : loadMore,
  };
  if (rows.length === 0) return <SearchPlaceholder {...status} />;
  return (
    <VirtualList
      // A new list starts at the top.
      key={query}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => renderRow(item)}
      onEndReached={moreError ? undefined : loadMore}
      ListFooterComponent={
        status.isLoading || results.length === 0 ? <SearchFooter {...status} /> : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
