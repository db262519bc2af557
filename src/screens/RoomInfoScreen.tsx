import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../components/ListSkeleton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { RoomSections } from '../groups/RoomSections';
import type { RootScreenProps } from '../navigation/routes';
import { RoomErrorState } from '../rooms/RoomErrorState';
import { useRoom } from '../rooms/useRooms';

export function RoomInfoScreen({ navigation, route }: RootScreenProps<'RoomInfo'>) {
  const { t } = useTranslation();
  const { data: room, error, refetch } = useRoom(route.params.roomId);
  return (
    <Screen>
      <ScreenHeader title={t('chat.room.info')} onBack={navigation.goBack} />
      <ConnectionBanners />
      {room && <RoomSections room={room} />}
      {error && <RoomErrorState error={error} onRetry={refetch} />}
      {!room && !error && <ListSkeleton />}
    </Screen>
  );
}
