import { useTranslation } from 'react-i18next';

import { Conversation } from '../chat/Conversation';
import { MessageListSkeleton } from '../chat/MessageListSkeleton';
import { QueuedMessageList } from '../chat/QueuedMessageList';
import { RoomHeader } from '../chat/RoomHeader';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import type { RootScreenProps } from '../navigation/routes';
import { RoomErrorState } from '../rooms/RoomErrorState';
import { useRoom } from '../rooms/useRooms';
import { VoicePlaybackProvider } from '../voice/VoicePlaybackProvider';

export function RoomScreen({ navigation, route }: RootScreenProps<'Room'>) {
  const { roomId, seq } = route.params;
  const { t } = useTranslation();
  const { data: room, error, refetch } = useRoom(roomId);
  return (
    <Screen>
      <VoicePlaybackProvider>
        {room ? (
          <RoomHeader room={room} />
        ) : (
          <ScreenHeader title={t('chat.room.title')} onBack={navigation.goBack} />
        )}
        <ConnectionBanners />
        {room ? (
          <Conversation room={room} initialSeq={seq} />
        ) : (
          <>
            {error ? <RoomErrorState error={error} onRetry={refetch} /> : <MessageListSkeleton />}
            <QueuedMessageList roomId={roomId} />
          </>
        )}
      </VoicePlaybackProvider>
    </Screen>
  );
}
