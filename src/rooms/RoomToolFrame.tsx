import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ConnectionBanners, type ConnectionBannersProps } from '../connection/ConnectionBanners';
import { useUserNames } from '../users/useUserNames';
import { getRoomTitle } from './roomTitle';
import { useRoom } from './useRooms';

interface RoomToolFrameProps extends ConnectionBannersProps {
  roomId: string;
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen that belongs to a room, with the room's name below its title. */
export function RoomToolFrame({
  roomId,
  title,
  actions,
  describeUnsent,
  children,
}: RoomToolFrameProps) {
  const navigation = useNavigation();
  const userNames = useUserNames();
  const { data: room } = useRoom(roomId);
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={room && getRoomTitle(room, userNames)}
        actions={actions}
        onBack={navigation.goBack}
      />
      <ConnectionBanners describeUnsent={describeUnsent} />
      {children}
    </Screen>
  );
}
