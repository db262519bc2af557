import { useNavigation } from '@react-navigation/native';

import { useNotificationTarget } from '../push/useNotificationTarget';
import { useRoomNavigation } from '../rooms/useRoomNavigation';

/** Opens the room of a tapped notification. Other rooms close; a form or a share stays below it. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { openRoom } = useRoomNavigation();

  useNotificationTarget(({ roomId, seq }) => {
    const routes: { name: string }[] = navigation.getState()?.routes ?? [];
    const hasOtherScreens = routes.some(({ name }) => name !== 'Tabs' && name !== 'Room');
    if (hasOtherScreens) navigation.navigate('Room', { roomId, seq });
    else openRoom(roomId, seq);
  });
}
