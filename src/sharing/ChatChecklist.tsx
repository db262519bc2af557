import MessageSquare from 'lucide-react-native/icons/message-square';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Room } from '../api/types';
import { Checkbox } from '../components/Checkbox';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListRow } from '../components/ListRow';
import { ListSkeleton } from '../components/ListSkeleton';
import { SearchField } from '../components/SearchField';
import { VirtualList } from '../components/VirtualList';
import { RoomAvatar } from '../rooms/RoomAvatar';
import { getRoomTitle } from '../rooms/roomTitle';
import { useRooms } from '../rooms/useRooms';
import { spacing } from '../theme';
import { filterByName } from '../users/nameSearch';
import { PERSON_AVATAR_SIZE } from '../users/PersonRow';
import { useUserNames } from '../users/useUserNames';

interface ChatChecklistProps {
  selectedIds: string[];
  onToggle: (roomId: string) => void;
}

/** The user's chats, most recent first, with a search field and every loading state. */
export function ChatChecklist({ selectedIds, onToggle }: ChatChecklistProps) {
  const { t } = useTranslation();
  const userNames = useUserNames();
  const { data: rooms, error, refetch } = useRooms();
  const [query, setQuery] = useState('');

  function renderRoom(room: Room) {
    const title = getRoomTitle(room, userNames);
    const isSelected = selectedIds.includes(room.id);
    return (
      <ListRow
        role="checkbox"
        title={title}
        subtitle={
          room.type === 'group' ? t('groups.memberCount', { count: room.memberCount }) : undefined
        }
        checked={isSelected}
        leading={<RoomAvatar room={room} title={title} size={PERSON_AVATAR_SIZE} />}
        trailing={<Checkbox checked={isSelected} />}
        onPress={() => onToggle(room.id)}
      />
    );
  }

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rooms) return <ListSkeleton avatarSize={PERSON_AVATAR_SIZE} />;
  if (rooms.length === 0) {
    return (
      <EmptyState
        icon={MessageSquare}
        title={t('sharing.noChats')}
        message={t('sharing.noChatsMessage')}
      />
    );
  }

  const matchingRooms = filterByName(rooms, query, room => getRoomTitle(room, userNames));
  return (
    <>
      <SearchField
        label={t('sharing.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matchingRooms.length === 0 ? (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('sharing.noMatches')}
          message={t('messageSearch.emptyMessage')}
        />
      ) : (
        <VirtualList
          data={matchingRooms}
          keyExtractor={room => room.id}
          renderItem={({ item }) => renderRoom(item)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginTop: spacing.md, marginBottom: spacing.sm },
});
