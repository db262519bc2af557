import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { filterByName } from '../contacts/nameSearch';
import { ChatListRow } from './ChatListRow';
import { getRoomTitle } from './roomTitle';
import { useListedRooms } from './useListedRooms';
import { useRoomNavigation } from './useRoomNavigation';
import { useUserNames } from './useUserNames';

interface ChatListProps {
  query: string;
}

export function ChatList({ query }: ChatListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openRoom } = useRoomNavigation();
  const userNames = useUserNames();
  const { data: rooms, error, refetch } = useListedRooms();

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rooms) return <ListSkeleton />;
  if (rooms.length === 0) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title={t('chat.list.emptyTitle')}
        message={t('chat.list.emptyMessage')}
        action={{ label: t('chat.list.start'), onPress: () => navigation.navigate('NewChat') }}
      />
    );
  }

  const matchingRooms = filterByName(rooms, query, room => getRoomTitle(room, userNames));
  if (matchingRooms.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('chat.list.noResultsTitle')}
        message={t('chat.list.noResultsMessage')}
      />
    );
  }
  return (
    <FlashList
      data={matchingRooms}
      keyExtractor={room => room.id}
      renderItem={({ item }) => <ChatListRow room={item} onPress={openRoom} />}
      // Otherwise a room that moves to the top is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
