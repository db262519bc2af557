import { Conversation } from '../chat/Conversation';
import { MessageListSkeleton } from '../chat/MessageListSkeleton';
import { QueuedMessageList } from '../chat/QueuedMessageList';
import { RoomErrorState } from '../chat/RoomErrorState';
import { RoomHeader } from '../chat/RoomHeader';
import { Screen } from '../components/Screen';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import type { RootScreenProps } from '../navigation/routes';
import { useRoom } from '../rooms/useRooms';

export function RoomScreen({ route }: RootScreenProps<'Room'>) {
  const { roomId } = route.params;
  const { data: room, error, refetch } = useRoom(roomId);
  return (
    <Screen>
      <RoomHeader room={room} />
      <ConnectionBanners />
      {room ? (
        <Conversation room={room} />
      ) : (
        <>
          {error ? <RoomErrorState error={error} onRetry={refetch} /> : <MessageListSkeleton />}
          <QueuedMessageList roomId={roomId} />
        </>
      )}
    </Screen>
  );
}
