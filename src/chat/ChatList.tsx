import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Room } from '../api/types';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { VirtualList } from '../components/VirtualList';
import { getRoomTitle } from '../rooms/roomTitle';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { useScanAction } from '../scanner/useScanAction';
import { MessageSearchResults } from '../search/MessageSearchResults';
import { filterByName } from '../users/nameSearch';
import { useUserNames } from '../users/useUserNames';
import { ChatListRow } from './ChatListRow';
import { ChatListSheet } from './ChatListSheet';
import { useListedRooms } from './useListedRooms';

interface ChatListProps {
  query: string;
}

export function ChatList({ query }: ChatListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRoom } = useRoomNavigation();
  const userNames = useUserNames();
  const { data: rooms, error, refetch } = useListedRooms();
  const scanAction = useScanAction();
  const [sheetRoom, setSheetRoom] = useState<Room>();

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rooms) return <ListSkeleton />;
  if (rooms.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t('chat.list.emptyTitle')}
        message={t('chat.list.emptyMessage')}
        action={{ label: t('chat.list.start'), onPress: () => navigation.navigate('NewChat') }}
        secondaryAction={scanAction}
      />
    );
  }

  function renderRoom(room: Room) {
    return <ChatListRow room={room} onPress={openRoom} onLongPress={setSheetRoom} />;
  }

  return (
    <>
      {query.trim() ? (
        <MessageSearchResults
          query={query}
          matchingRooms={filterByName(rooms, query, room => getRoomTitle(room, userNames))}
          renderRoom={renderRoom}
        />
      ) : (
        <VirtualList
          data={rooms}
          keyExtractor={room => room.id}
          renderItem={({ item }) => renderRoom(item)}
          // Otherwise a room that moves to the top is inserted above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
      <ChatListSheet room={sheetRoom} onClose={() => setSheetRoom(undefined)} />
    </>
  );
}
